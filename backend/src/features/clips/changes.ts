import type {Stores} from '../../database/stores.ts';
import type {AthleteObserver} from '../athletes/observer.ts';
import {createUpdateSignals, listLinkedUserIds} from '../athletes/signals.ts';
import type {Clip, ClipFilter} from './store.ts';

export interface FileDeletionJob {
  storageIds: string[];
}

/** The job keeps the files that a clip refers to when it runs. */
export function enqueueFileDeletion(
  stores: Stores,
  job: FileDeletionJob,
  runAt?: string,
): Promise<void> {
  return stores.jobs.enqueue('deleteUnusedClipFiles', job, runAt);
}

/** The owner, and the users with an accepted link to the clip's athlete. */
export async function listViewerIds(stores: Stores, clip: Clip): Promise<string[]> {
  return [clip.ownerId, ...(await listLinkedUserIds(stores, [clip.athleteId]))];
}

export async function publishClipsUpdated(stores: Stores, clip: Clip): Promise<void> {
  await stores.signals.publish(...createUpdateSignals(await listViewerIds(stores, clip), 'clips'));
}

export async function deleteClips(stores: Stores, filter: ClipFilter): Promise<void> {
  const clips = await stores.clips.delete(filter);
  if (clips.length > 0) {
    await enqueueFileDeletion(stores, {storageIds: clips.map(({storageId}) => storageId)});
  }
}

export const CLIP_ATHLETE_OBSERVER: AthleteObserver = {
  onAthleteDeleting: (stores, athlete) => deleteClips(stores, {athleteId: athlete.id}),
};
