import type {Readable} from 'node:stream';
import type {Dependencies} from '../../dependencies.ts';
import {CLIP_QUOTA_BYTES} from '../../domain/index.ts';
import type {ResponseBody, Schemas} from '../../http/api.ts';
import {Problem} from '../../problem.ts';
import {requireAthleteAccess} from '../athletes/access.ts';
import {lockUser} from '../users/service.ts';
import {deleteClips, listViewerIds, publishClipsUpdated} from './changes.ts';
import {getFileKey} from './files.ts';
import {toClipResponse, verifyGrant, type FileGrant} from './signedUrls.ts';
import type {ByteRange} from './storage/clipStorage.ts';
import type {Clip} from './store.ts';

export interface ClipFile {
  contentType: string;
  sizeBytes: number;
  read: (range: ByteRange) => Promise<Readable>;
}

/** The one answer for a clip that does not exist and for one that the caller may not know of. */
function createClipNotFoundProblem(): Problem {
  return new Problem(
    404,
    'clip_not_found',
    'The clip does not exist or is not visible to the caller.',
  );
}

export class ClipService {
  constructor(private readonly dependencies: Dependencies) {}

  async listClips(userId: string, athleteId: string): Promise<ResponseBody<'listClips'>> {
    const {stores} = this.dependencies.database;
    await requireAthleteAccess(stores, athleteId, userId);
    const clips = await stores.clips.listByAthlete(athleteId);
    return {clips: clips.map(clip => toClipResponse(this.dependencies, clip, userId))};
  }

  async getClip(userId: string, clipId: string): Promise<Schemas['Clip']> {
    return toClipResponse(this.dependencies, await this.loadVisibleClip(userId, clipId), userId);
  }

  async getClipUsage(userId: string): Promise<ResponseBody<'getClipUsage'>> {
    const usedBytes = await this.dependencies.database.stores.clips.sumSizeBytes(userId);
    return {usedBytes, quotaBytes: CLIP_QUOTA_BYTES};
  }

  /** `signature` only identifies the viewer, whose access is checked on every request. */
  async getClipFile(grant: FileGrant, signature: string): Promise<ClipFile> {
    verifyGrant(this.dependencies, grant, signature);
    const clip = await this.loadVisibleClip(grant.viewerId, grant.clipId);
    const read = (range: ByteRange): Promise<Readable> =>
      this.dependencies.clipStorage.read(getFileKey(clip.storageId, grant.kind), range);
    return grant.kind === 'video'
      ? {contentType: clip.contentType, sizeBytes: clip.sizeBytes, read}
      : {contentType: 'image/jpeg', sizeBytes: clip.thumbnailSizeBytes, read};
  }

  deleteClip(userId: string, clipId: string): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      await lockUser(stores, userId);
      const clip = await stores.clips.find(clipId);
      if (clip?.ownerId !== userId) {
        throw createClipNotFoundProblem();
      }
      await deleteClips(stores, {id: clipId});
      await publishClipsUpdated(stores, clip);
    });
  }

  private async loadVisibleClip(userId: string, clipId: string): Promise<Clip> {
    const {stores} = this.dependencies.database;
    const clip = await stores.clips.find(clipId);
    if (!clip || !(await listViewerIds(stores, clip)).includes(userId)) {
      throw createClipNotFoundProblem();
    }
    return clip;
  }
}
