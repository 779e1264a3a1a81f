import type {RingState} from '../../src/domain/index.ts';
import type {AthleteMark, MarkDetails, MarkStore} from '../../src/features/athletes/markStore.ts';
import type {Athlete, AthleteStore} from '../../src/features/athletes/store.ts';
import type {Badge, BadgeStore} from '../../src/features/history/badgeStore.ts';
import type {AcceptedLink, Link, LinkStore} from '../../src/features/links/store.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryAthleteStore(tables: MemoryTables): AthleteStore {
  const athletes = tables.getTable<Athlete>('athletes');
  const listByIds = async (ids: string[]): Promise<Athlete[]> =>
    athletes.list(({id}) => ids.includes(id));
  return {
    find: async id => athletes.find({id}),
    listByIds,
    listByOwners: async ownerIds => athletes.list(({ownerId}) => ownerIds.includes(ownerId)),
    lock: listByIds,
    insert: async athlete => athletes.insertUnless({id: athlete.id}, athlete),
    update: async (id, profile) => athletes.update({id}, profile),
    async delete(id) {
      athletes.delete({id});
      tables.deleteReferences('athleteId', id);
    },
  };
}

function getChronologicalKey({ring}: RingState): string {
  return [ring.tournament.date, ring.closedAt ?? 'open', ring.createdAt].join(' ');
}

export function createMemoryMarkStore(tables: MemoryTables): MarkStore {
  const marks = tables.getTable<AthleteMark>('athleteMarks');
  const rings = tables.getTable<{state: RingState}>('rings');

  const listDetails = (athleteIds: string[]): MarkDetails[] =>
    rings
      .list({})
      .map(({state}) => state)
      .sort((left, right) => getChronologicalKey(left).localeCompare(getChronologicalKey(right)))
      .flatMap(({ring, ranking}) =>
        marks
          .list(({ringId, athleteId}) => ringId === ring.id && athleteIds.includes(athleteId))
          .map(mark => {
            const row = ranking.find(({competitorId}) => competitorId === mark.competitorId);
            const place = ring.status === 'closed' && row ? row.place : null;
            return {...mark, ringStatus: ring.status, date: ring.tournament.date, place};
          }),
      );

  return {
    listByRing: async ringId => marks.list({ringId}),
    listByAthletes: async athleteIds => listDetails(athleteIds),
    listInRings: async (athleteIds, ringIds) =>
      listDetails(athleteIds).filter(mark => ringIds.includes(mark.ringId)),
    listRecent: async (athleteIds, firstDate) =>
      listDetails(athleteIds).filter(mark => mark.ringStatus === 'open' || mark.date >= firstDate),
    async insert(newMarks) {
      for (const mark of newMarks) {
        const {ringId, competitorId, userId, athleteId} = mark;
        if (!marks.find({ringId, athleteId})) {
          marks.insertUnless({ringId, competitorId, userId}, mark);
        }
      }
    },
    delete: async (ringId, athleteIds) =>
      marks.delete(mark => mark.ringId === ringId && athleteIds.includes(mark.athleteId)),
  };
}

export function createMemoryBadgeStore(tables: MemoryTables): BadgeStore {
  const badges = tables.getTable<Badge>('badges');
  return {
    listByAthletes: async athleteIds =>
      badges.list(({athleteId}) => athleteIds.includes(athleteId)),
    async save(newBadges) {
      for (const badge of newBadges) {
        const {athleteId, kind, ringId} = badge;
        badges.insertUnless({athleteId, kind}, badge);
        badges.update({athleteId, kind}, {ringId});
      }
    },
    delete: async ids => badges.delete(({id}) => ids.includes(id)),
  };
}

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
