import {timingSafeEqual} from 'node:crypto';
import type {Dependencies} from '../../dependencies.ts';
import {hashWithKey} from '../../hashing.ts';
import type {Schemas} from '../../http/api.ts';
import {Problem} from '../../problem.ts';
import type {FileKind} from './files.ts';
import type {Clip} from './store.ts';

/** URLs change once per interval, so that a refetch does not reload images or restart a player. */
const URL_INTERVAL_MS = 15 * 60_000;

export interface FileGrant {
  clipId: string;
  kind: FileKind;
  viewerId: string;
  /** In milliseconds since the Unix epoch. */
  expiresAt: number;
}

function signGrant(secret: string, {clipId, kind, viewerId, expiresAt}: FileGrant): string {
  return hashWithKey(secret, `clip-file ${clipId} ${kind} ${viewerId} ${expiresAt}`);
}

/** Returns a time that is between one and two intervals after `now`. */
function getUrlExpiry(now: Date): number {
  return (Math.floor(now.getTime() / URL_INTERVAL_MS) + 2) * URL_INTERVAL_MS;
}

/** The URL is relative to the server's address. */
function createSignedUrl(secret: string, grant: FileGrant): string {
  const query = new URLSearchParams({
    viewerId: grant.viewerId,
    expiresAt: String(grant.expiresAt),
    signature: signGrant(secret, grant),
  });
  return `/clips/${grant.clipId}/${grant.kind}?${query}`;
}

export function toClipResponse(
  {authSecret, getNow}: Dependencies,
  {storageId, thumbnailSizeBytes, ...clip}: Clip,
  viewerId: string,
): Schemas['Clip'] {
  const grant = {clipId: clip.id, viewerId, expiresAt: getUrlExpiry(getNow())};
  return {
    ...clip,
    videoUrl: createSignedUrl(authSecret, {...grant, kind: 'video'}),
    thumbnailUrl:
      thumbnailSizeBytes > 0 ? createSignedUrl(authSecret, {...grant, kind: 'thumbnail'}) : null,
    urlsExpireAt: new Date(grant.expiresAt).toISOString(),
  };
}

export function verifyGrant(
  {authSecret, getNow}: Dependencies,
  grant: FileGrant,
  signature: string,
): void {
  const expected = Buffer.from(signGrant(authSecret, grant));
  const actual = Buffer.from(signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new Problem(403, 'signature_invalid', 'signature does not match the URL.');
  }
  if (grant.expiresAt <= getNow().getTime()) {
    throw new Problem(403, 'url_expired', 'expiresAt has passed. getClip returns a new URL.');
  }
}
