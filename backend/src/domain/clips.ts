export const MEGABYTE = 1024 * 1024;

export const MAX_CLIP_DURATION_SEC = 180;
export const MAX_CLIP_BYTES = 200 * MEGABYTE;
export const MAX_THUMBNAIL_BYTES = MEGABYTE;
/** The total size of one account's videos and thumbnails. */
export const CLIP_QUOTA_BYTES = 10 * 1024 * MEGABYTE;

/** Rounds first, because a recorder that stops at the limit overshoots it by a few frames. */
export function isClipTooLong(durationSec: number): boolean {
  return Math.round(durationSec) > MAX_CLIP_DURATION_SEC;
}
