import type {Knex} from 'knex';
import {runPrepared} from '../../database/preparedStatements.ts';
import type {RingEvent} from '../../domain/index.ts';

export interface AppliedCommand {
  ringId: string;
  lastSequenceNumber: number;
  authorId: string;
  commandId: string;
  /** Detects an idempotency key that is reused for a different action. */
  actionHash: string;
  /** Null once pruned. */
  events: RingEvent[] | null;
  createdAt: string;
}

export type CommandRecord = Pick<AppliedCommand, 'actionHash' | 'events'>;

export interface CommandStore {
  find(ringId: string, authorId: string, commandId: string): Promise<CommandRecord | undefined>;
  insert(command: AppliedCommand): Promise<void>;
  /** Returns, in order, the events of each unpruned command that ends after `sequenceNumber`. */
  listEventsAfter(ringId: string, sequenceNumber: number): Promise<RingEvent[][]>;
  /** Returns the ids of the author's latest commands that end at or before `sequenceNumber`. */
  listCommandIds(
    ringId: string,
    authorId: string,
    sequenceNumber: number,
    limit: number,
  ): Promise<string[]>;
  /** Removes the events of up to `limit` commands created before `timestamp`. Returns their count. */
  pruneEventsBefore(timestamp: string, limit: number): Promise<number>;
}

const FIND_COMMAND = {
  name: 'findCommand',
  sql: `
    select action_hash as "actionHash", events from ring_commands
    where ring_id = :ringId and author_id = :authorId and command_id = :commandId`,
};

const INSERT_COMMAND = {
  name: 'insertCommand',
  sql: `
    insert into ring_commands (ring_id, last_sequence_number, author_id, command_id, action_hash, events, created_at)
    values (:ringId, :lastSequenceNumber, :authorId, :commandId, :actionHash, :events, :createdAt)`,
};

/** With `events is not null`, the planner may scan the pruning index, which spans all rings. */
const LIST_EVENTS_AFTER = {
  name: 'listEventsAfter',
  sql: `
    select events from ring_commands
    where ring_id = :ringId and last_sequence_number > :sequenceNumber
    order by last_sequence_number`,
};

export function createCommandStore(knex: Knex): CommandStore {
  return {
    async find(ringId, authorId, commandId) {
      const [command] = await runPrepared<CommandRecord>(knex, FIND_COMMAND, {
        ringId,
        authorId,
        commandId,
      });
      return command;
    },
    async insert(command) {
      await runPrepared(knex, INSERT_COMMAND, {...command, events: JSON.stringify(command.events)});
    },
    async listEventsAfter(ringId, sequenceNumber) {
      const rows = await runPrepared<Pick<AppliedCommand, 'events'>>(knex, LIST_EVENTS_AFTER, {
        ringId,
        sequenceNumber,
      });
      return rows.flatMap(({events}) => (events ? [events] : []));
    },
    async listCommandIds(ringId, authorId, sequenceNumber, limit) {
      const rows = await knex<AppliedCommand>('ringCommands')
        .where({ringId, authorId})
        .where('lastSequenceNumber', '<=', sequenceNumber)
        .orderBy('lastSequenceNumber', 'desc')
        .limit(limit)
        .select('commandId');
      return rows.map(row => row.commandId);
    },
    pruneEventsBefore(timestamp, limit) {
      const keyColumns = ['ringId', 'lastSequenceNumber'];
      const oldestCommands = knex('ringCommands')
        .whereNotNull('events')
        .where('createdAt', '<', timestamp)
        .orderBy('createdAt')
        .limit(limit)
        .select(keyColumns);
      return knex('ringCommands').whereIn(keyColumns, oldestCommands).update({events: null});
    },
  };
}
