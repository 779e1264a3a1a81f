import {v4 as generateUuid} from 'uuid';
import {isRefusal, type RingAction, type RingEvent} from '@domain';
import {submitRingAction} from 'data/redux/ringCommands';
import {selectOwnCommands, selectRingView} from 'data/redux/selectors';
import {ringsSubscribed} from 'data/redux/slices/connection';
import type {QueuedCommand} from 'data/redux/slices/queue';
import {createAppStore, type AppStore} from 'data/redux/store';
import {createProblem, type FakeResponse, type RecordedRequest} from './fakeHttp';
import {TEST_USER, type FakePhone} from './fakeServices';
import type {ScriptedRing} from './scriptedRing';

/** The real store and sagas on a fake phone, with no screens. */
export interface RunningApp extends AppStore {
  openRing(ring: ScriptedRing): Promise<void>;
  /** Gives each of three judges `score`. */
  enterScore(ring: ScriptedRing, name: string, score?: number): void;
  listCommands(): QueuedCommand[];
  /** The first judge's score of each entry that a screen would show, oldest first. */
  listShownScores(ring: ScriptedRing): (number | undefined)[];
  /** Stops at once, with no further write to storage. */
  kill(): void;
}

export async function runTimers(durationMs = 10): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function startApp(phone: FakePhone): Promise<RunningApp> {
  const {store, stop} = createAppStore(phone.services);
  await runTimers();
  return {
    ...store,
    async openRing(ring) {
      store.dispatch(ringsSubscribed([ring.id]));
      await runTimers();
    },
    enterScore(ring, name, score = 9.5) {
      const submission = store.dispatch(
        submitRingAction(ring.id, {
          type: 'addEntry',
          id: generateUuid(),
          competitorId: ring.ids[name] ?? '',
          round: 0,
          judgeScores: [score, score, score],
        }),
      );
      if (isRefusal(submission)) {
        throw new Error(`The entry for ${name} was refused with ${submission.refusal}.`);
      }
    },
    listCommands: () => selectOwnCommands(store.getState()),
    listShownScores: ring =>
      selectRingView(store.getState(), ring.id)?.entries.map(entry => entry.judgeScores[0]) ?? [],
    kill() {
      stop();
      jest.clearAllTimers();
    },
  };
}

export function getEntriesRoute(ring: ScriptedRing): string {
  return `POST /rings/${ring.id}/entries`;
}

/** Answers as the server does: a repeated Idempotency-Key returns the original events. */
export function commitEntry(ring: ScriptedRing, {headers, body}: RecordedRequest): FakeResponse {
  const commandId = String(headers['Idempotency-Key']);
  const listEvents = (): RingEvent[] => ring.events.filter(event => event.commandId === commandId);
  if (listEvents().length === 0) {
    if (ring.state.ring.status === 'closed') {
      return createProblem(409, 'ring_closed');
    }
    ring.apply({type: 'addEntry', ...(body as object)} as RingAction, TEST_USER.id, commandId);
  }
  return {body: {events: listEvents()}};
}

/** Makes the phone's HTTP server accept entries for `ring` and return its snapshot. */
export function acceptEntries({server}: FakePhone, ring: ScriptedRing): void {
  server.on(getEntriesRoute(ring), request => commitEntry(ring, request));
  server.on(`GET /rings/${ring.id}`, () => ({body: ring.snapshot}));
}
