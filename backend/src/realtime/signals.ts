import type {Knex} from 'knex';
import {runPrepared} from '../database/preparedStatements.ts';
import type {Schemas} from '../http/api.ts';

export const SIGNAL_CHANNEL = 'ringtally';

/** A message to every server process. It is not stored, and must stay under 8,000 bytes. */
export type Signal =
  | {type: 'ring.changed'; ringId: string; publisherId: string}
  | {type: 'ring.deleted'; ringId: string}
  | {type: 'bout.points'; ringId: string; authorId: string; bout?: Schemas['LiveBout']}
  | {type: 'session.revoked'; userId: string; tokenHash: string}
  /** Closes the user's sockets. Their phones reconnect, and each ring's access is checked again. */
  | {type: 'user.access_changed'; userId: string}
  /** Tells the user's phones to fetch `topic` again. */
  | {type: 'user.updated'; userId: string; topic: Schemas['UserTopic']};

export interface SignalListener {
  onSignal(signal: Signal): void;
  /** Called after a reconnection, during which signals may have been missed. */
  onResume(): void;
}

export interface SignalStore {
  /** Inside a transaction, the signals are delivered when it commits. */
  publish(...signals: Signal[]): Promise<void>;
}

const PUBLISH_SIGNALS = {
  name: 'publishSignals',
  sql: 'select pg_notify(:channel, payload) from unnest(cast(:payloads as text[])) as payload',
};

export function createSignalStore(knex: Knex): SignalStore {
  return {
    async publish(...signals) {
      const payloads = signals.map(signal => JSON.stringify(signal));
      await runPrepared(knex, PUBLISH_SIGNALS, {channel: SIGNAL_CHANNEL, payloads});
    },
  };
}
