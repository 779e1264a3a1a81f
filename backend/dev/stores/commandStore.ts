import type {AppliedCommand, CommandStore} from '../../src/features/rings/commandStore.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryCommandStore(tables: MemoryTables): CommandStore {
  const commands = tables.getTable<AppliedCommand>('ringCommands');
  return {
    find: async (ringId, authorId, commandId) => commands.find({ringId, authorId, commandId}),
    insert: async command => commands.insert(command),
    listEventsAfter: async (ringId, sequenceNumber) =>
      commands
        .list(command => command.ringId === ringId && command.lastSequenceNumber > sequenceNumber)
        .flatMap(({events}) => (events ? [events] : [])),
    listCommandIds: async (ringId, authorId, sequenceNumber, limit) =>
      commands
        .list({ringId, authorId})
        .filter(command => command.lastSequenceNumber <= sequenceNumber)
        .slice(-limit)
        .map(({commandId}) => commandId),
    async pruneEventsBefore(timestamp, limit) {
      const oldCommands = commands
        .list(({events, createdAt}) => events !== null && createdAt < timestamp)
        .slice(0, limit);
      commands.update(command => oldCommands.includes(command), {events: null});
      return oldCommands.length;
    },
  };
}
