import {randomUUID} from 'node:crypto';
import type {Readable} from 'node:stream';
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
import {deleteFiles, getFileKey, type FileKind, type StoredFile} from './files.ts';
import {inspectVideo, validateThumbnail} from './inspection.ts';
import {toClipResponse} from './signedUrls.ts';
import type {Clip} from './store.ts';

/** Allows 200 MB at 0.5 Mbit/s. It is the HTTP server's request timeout. */
export const UPLOAD_TIMEOUT_MS = 3_600_000;
const CRASH_CLEANUP_DELAY_MS = 2 * UPLOAD_TIMEOUT_MS;
const UPLOAD_LIMIT = {keyPrefix: 'clip-upload', points: 100, duration: 600};
const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT'];

export type WriteFile = (kind: FileKind, content: Readable) => Promise<void>;

export interface ClipUpload {
  /** A lower bound of the files' total size, known before they are read. */
  minSizeBytes: number;
  /** Calls `writeFile` for each file, and settles after all of those calls have. */
  receiveFiles(writeFile: WriteFile): Promise<void>;
}

export interface ClipTarget {
  id: string;
  athleteId: string;
  ringId: string;
  ownerId: string;
}

function throwWriteError(error: NodeJS.ErrnoException): never {
  throw FULL_DISK_CODES.includes(error.code ?? '')
    ? new Problem(507, 'storage_full', 'The clip storage is full. The request can be repeated.')
    : error;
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
      return await this.insertClip(target, await this.receiveClip(target, storageId, upload));
    } finally {
      await this.deleteUnusedFiles(cleanupJob).catch((error: unknown) =>
        logger.error({error}, 'Deleting the files of an upload failed'),
      );
    }
  }

  private async receiveClip(
    target: ClipTarget,
    storageId: string,
    upload: ClipUpload,
  ): Promise<Clip> {
    const {clipStorage, getNow} = this.dependencies;
    const files: Partial<Record<FileKind, StoredFile>> = {};
    await upload.receiveFiles(async (kind, content) => {
      const key = getFileKey(storageId, kind);
      files[kind] = {key, sizeBytes: await clipStorage.write(key, content).catch(throwWriteError)};
    });
    if (!files.video) {
      throw new Problem(400, 'invalid_request', 'The body has no file part named video.');
    }
    if (files.thumbnail) {
      await validateThumbnail(clipStorage, files.thumbnail);
    }
    return {
      ...target,
      ...(await inspectVideo(clipStorage, files.video)),
      storageId,
      sizeBytes: files.video.sizeBytes,
      thumbnailSizeBytes: files.thumbnail?.sizeBytes ?? 0,
      createdAt: getNow().toISOString(),
    };
  }

  /** Checks again, because the plan, the quota and the athlete can change during an upload. */
  private insertClip(target: ClipTarget, clip: Clip): Promise<Clip> {
    return this.dependencies.database.transact(async stores => {
      const sizeBytes = clip.sizeBytes + clip.thumbnailSizeBytes;
      const existingClip = await this.checkUpload(stores, target, sizeBytes);
      if (existingClip) {
        return existingClip;
      }
      await stores.clips.insert(clip);
      await publishClipsUpdated(stores, clip);
      return clip;
    });
  }
}
