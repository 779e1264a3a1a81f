import type {Knex} from 'knex';
import type {RingEvent} from '../../domain/index.ts';

export interface AppliedCommand {
  ringId: string;
  lastSequenceNumber: number;
  authorId: string;
  commandId: string;
  /** Detects an idempotency key that is reused for a different action. */
  actionHash: string;
  events: RingEvent[];
}

export interface CommandStore {
  find(ringId: string, authorId: string, commandId: string): Promise<AppliedCommand | undefined>;
  insert(command: AppliedCommand): Promise<void>;
  /** Returns, in order, the events of each command that ends after `sequenceNumber`. */
  listEventsAfter(ringId: string, sequenceNumber: number): Promise<RingEvent[][]>;
  /** Returns the ids of the author's latest commands that end at or before `sequenceNumber`. */
  listCommandIds(
    ringId: string,
    authorId: string,
    sequenceNumber: number,
    limit: number,
  ): Promise<string[]>;
}

export function createCommandStore(knex: Knex): CommandStore {
  const queryCommands = (ringId: string): Knex.QueryBuilder<AppliedCommand, AppliedCommand[]> =>
    knex('ringCommands').where({ringId});
  return {
    find: (ringId, authorId, commandId) =>
      queryCommands(ringId).where({authorId, commandId}).first(),
    insert: command =>
      knex('ringCommands').insert({...command, events: JSON.stringify(command.events)}),
    async listEventsAfter(ringId, sequenceNumber) {
      const rows = await queryCommands(ringId)
        .where('lastSequenceNumber', '>', sequenceNumber)
        .orderBy('lastSequenceNumber')
        .select('events');
      return rows.map(row => row.events);
    },
    async listCommandIds(ringId, authorId, sequenceNumber, limit) {
      const rows = await queryCommands(ringId)
        .where({authorId})
        .where('lastSequenceNumber', '<=', sequenceNumber)
        .orderBy('lastSequenceNumber', 'desc')
        .limit(limit)
        .select('commandId');
      return rows.map(row => row.commandId);
    },
  };
}
