import {call, select, take, type SagaGenerator} from 'typed-redux-saga';
import type {ClipFiles} from 'services/clips';
import {clipDraftStored, clipUploadsRemoved} from '../slices/clipUploads';
import {signedOut} from '../slices/session';
import type {RootState} from '../store';

/** Deletes the files of each clip that leaves the state. The next start repeats a failed deletion. */
export function* runClipFileCleanup(clipFiles: ClipFiles): SagaGenerator<void> {
  let storedIds: string[] = yield* call(() => clipFiles.listClipIds().catch(() => []));
  while (true) {
    const uploads = yield* select((state: RootState) => state.clipUploads.uploads);
    const referencedIds = uploads.map(({id}) => id);
    storedIds
      .filter(id => !referencedIds.includes(id))
      .forEach(id => void clipFiles.deleteClipFiles(id).catch(() => undefined));
    storedIds = referencedIds;
    yield* take([clipDraftStored.type, clipUploadsRemoved.type, signedOut.type]);
  }
}
