import {MEGABYTE} from '@domain';
import {t} from 'i18n';

const GIGABYTE = 1024 * MEGABYTE;

/** Returns m:ss. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.round(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < GIGABYTE
    ? t('clips.megabytes', {size: Math.ceil(sizeBytes / MEGABYTE)})
    : t('clips.gigabytes', {size: Number((sizeBytes / GIGABYTE).toFixed(1))});
}
