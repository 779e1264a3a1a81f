import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import type {CombinedState} from '@reduxjs/toolkit/query';
import {api} from 'data/api';
import type {Schemas} from 'data/api/types';
import type {KeyValueStorage} from 'services/types';
import {API_CACHE_OPTIONS, persistSlice, retryFailedReads, RING_CACHE_OPTIONS} from './persistence';
import {boutDraftsSlice, type BoutDraftsState} from './slices/boutDrafts';
import {clipUploadsSlice, type ClipUploadsState} from './slices/clipUploads';
import {connectionSlice, type ConnectionState} from './slices/connection';
import {failuresSlice, type FailuresState} from './slices/failures';
import {marksSlice, type MarksState} from './slices/marks';
import {notificationsSlice, type NotificationsState} from './slices/notifications';
import {practiceSlice, type PracticeState} from './slices/practice';
import {preferencesSlice, type PreferencesState} from './slices/preferences';
import {queueSlice, type QueueState} from './slices/queue';
import {receiptsSlice, type ReceiptsState} from './slices/receipts';
import {ringsSlice, type RingsState} from './slices/rings';
import {scoreDraftsSlice, type ScoreDraftsState} from './slices/scoreDrafts';
import {sessionSlice, type SessionState} from './slices/session';

export interface RootState {
  api: CombinedState<Record<never, never>, Schemas['UserTopic'], 'api'>;
  boutDrafts: BoutDraftsState;
  clipUploads: ClipUploadsState;
  connection: ConnectionState;
  failures: FailuresState;
  marks: MarksState;
  notifications: NotificationsState;
  practice: PracticeState;
  preferences: PreferencesState;
  queue: QueueState;
  receipts: ReceiptsState;
  rings: RingsState;
  scoreDrafts: ScoreDraftsState;
  session: SessionState;
}

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    api: persistSlice('api', api.reducer, storage, API_CACHE_OPTIONS),
    boutDrafts: persistSlice('boutDrafts', boutDraftsSlice.reducer, storage),
    clipUploads: persistSlice('clipUploads', clipUploadsSlice.reducer, retryFailedReads(storage), {
      whitelist: ['uploads'],
    }),
    connection: connectionSlice.reducer,
    failures: failuresSlice.reducer,
    marks: persistSlice('marks', marksSlice.reducer, storage),
    notifications: persistSlice('notifications', notificationsSlice.reducer, storage, {
      blacklist: ['hasPermission'],
    }),
    practice: persistSlice('practice', practiceSlice.reducer, storage),
    preferences: persistSlice('preferences', preferencesSlice.reducer, storage),
    queue: persistSlice('queue', queueSlice.reducer, retryFailedReads(storage)),
    receipts: persistSlice('receipts', receiptsSlice.reducer, retryFailedReads(storage)),
    rings: persistSlice('rings', ringsSlice.reducer, storage, RING_CACHE_OPTIONS),
    scoreDrafts: persistSlice('scoreDrafts', scoreDraftsSlice.reducer, storage),
    session: persistSlice('session', sessionSlice.reducer, storage, {whitelist: ['user']}),
  });
}
