import type {AcceptedLink, Link, LinkStore} from '../../src/features/links/store.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryLinkStore(tables: MemoryTables): LinkStore {
  const links = tables.getTable<Link>('links');
  const listAccepted = (): AcceptedLink[] => links.list({status: 'accepted'}) as AcceptedLink[];
  return {
    find: async id => links.find({id}),
    lock: async id => links.find({id}),
    listByParty: async (userId, email) =>
      links.list(link => link.requesterId === userId || link.recipientEmail === email).reverse(),
    listByAthlete: async athleteId => links.list({athleteId}),
    listAcceptedByAthletes: async athleteIds =>
      listAccepted().filter(({athleteId}) => athleteIds.includes(athleteId)),
    listAcceptedByLinkedUser: async userId =>
      listAccepted().filter(({linkedUserId}) => linkedUserId === userId),
    insert: async link => links.insert(link),
    update: async (id, fields) => links.update({id}, fields),
    delete: async ids => links.delete(({id}) => ids.includes(id)),
  };
}
