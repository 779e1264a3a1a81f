import {randomUUID} from 'node:crypto';
import type {RateLimiterAbstract} from 'rate-limiter-flexible';
import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {CLIP_QUOTA_BYTES} from '../../domain/index.ts';
import {hashText} from '../../hashing.ts';
import type {Schemas} from '../../http/api.ts';
import {createRefusalProblem, Problem} from '../../problem.ts';
import {consumeRateLimit} from '../../rateLimits.ts';
import {requireOwnAthlete} from '../athletes/access.ts';
import {requirePremium} from '../users/requirePremium.ts';
import {lockUser} from '../users/service.ts';
import {enqueueFileDeletion, publishClipsUpdated, type FileDeletionJob} from './changes.ts';
import {deleteFiles} from './files.ts';
import {storeUpload, type ClipUpload} from './ingestion.ts';
import {toClipResponse} from './signedUrls.ts';
import type {Clip} from './store.ts';

/** Allows 200 MB at 0.5 Mbit/s. It is the HTTP server's request timeout. */
export const UPLOAD_TIMEOUT_MS = 3_600_000;
const CRASH_CLEANUP_DELAY_MS = 2 * UPLOAD_TIMEOUT_MS;
const UPLOAD_LIMIT = {keyPrefix: 'clip-upload', points: 100, duration: 600};

export interface ClipTarget {
  id: string;
  athleteId: string;
  ringId: string;
  ownerId: string;
}

export class ClipUploadService {
  private readonly uploadLimiter: RateLimiterAbstract;

  constructor(private readonly dependencies: Dependencies) {
    this.uploadLimiter = dependencies.database.createRateLimiter(UPLOAD_LIMIT);
  }

  async createClip(target: ClipTarget, upload: ClipUpload): Promise<Schemas['Clip']> {
    const existingClip = await this.dependencies.database.transact(stores =>
      this.checkUpload(stores, target, upload.minSizeBytes),
    );
    const clip = existingClip ?? (await this.storeClip(target, upload));
    return toClipResponse(this.dependencies, clip, target.ownerId);
  }

  async deleteUnusedFiles({storageIds}: FileDeletionJob): Promise<void> {
    const {database, clipStorage} = this.dependencies;
    for (const storageId of storageIds) {
      if (!(await database.stores.clips.findByStorageId(storageId))) {
        await deleteFiles(clipStorage, storageId);
      }
    }
  }

  /** Locks the owner. Returns the clip if an earlier attempt has stored it. */
  private async checkUpload(
    stores: Stores,
    {id, athleteId, ringId, ownerId}: ClipTarget,
    sizeBytes: number,
  ): Promise<Clip | undefined> {
    const owner = await lockUser(stores, ownerId);
    const existingClip = await stores.clips.find(id);
    if (existingClip?.ownerId === ownerId) {
      return existingClip;
    }
    requirePremium(owner, this.dependencies.getNow());
    await requireOwnAthlete(stores, athleteId, ownerId);
    if (existingClip) {
      throw createRefusalProblem('duplicate_id');
    }
    const marks = await stores.marks.listByRing(ringId);
    if (!marks.some(mark => mark.athleteId === athleteId)) {
      throw new Problem(409, 'athlete_not_marked', 'athleteId has no mark in the ring ringId.');
    }
    if ((await stores.clips.sumSizeBytes(ownerId)) + sizeBytes > CLIP_QUOTA_BYTES) {
      throw new Problem(
        409,
        'clip_quota_exceeded',
        `The clips of an account take at most ${CLIP_QUOTA_BYTES} bytes.`,
      );
    }
    return undefined;
  }

  private async storeClip(target: ClipTarget, upload: ClipUpload): Promise<Clip> {
    const {database, getNow, logger} = this.dependencies;
    await consumeRateLimit(this.uploadLimiter, hashText(target.ownerId));
    const storageId = randomUUID();
    const cleanupJob = {storageIds: [storageId]};
    // Committed before the first byte, so that the files are removed even after a crash.
    const cleanupTime = new Date(getNow().getTime() + CRASH_CLEANUP_DELAY_MS);
    await enqueueFileDeletion(database.stores, cleanupJob, cleanupTime.toISOString());
    try {
      const files = await storeUpload(this.dependencies, storageId, upload);
      const createdAt = getNow().toISOString();
      return await this.insertClip({...target, ...files, storageId, createdAt});
    } finally {
      await this.deleteUnusedFiles(cleanupJob).catch((error: unknown) =>
        logger.error({error}, 'Deleting the files of an upload failed'),
      );
    }
  }

  /** Checks again, because the plan, the quota and the athlete can change during an upload. */
  private insertClip(clip: Clip & ClipTarget): Promise<Clip> {
    return this.dependencies.database.transact(async stores => {
      const sizeBytes = clip.sizeBytes + clip.thumbnailSizeBytes;
      const existingClip = await this.checkUpload(stores, clip, sizeBytes);
      if (existingClip) {
        return existingClip;
      }
      await stores.clips.insert(clip);
      await publishClipsUpdated(stores, clip);
      return clip;
    });
  }
}
