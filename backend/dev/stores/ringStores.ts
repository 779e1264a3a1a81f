import type {Stores} from '../../src/database/stores.ts';
import type {RingState, Tournament} from '../../src/domain/index.ts';
import type {AthleteMark} from '../../src/features/athletes/markStore.ts';
import type {Link} from '../../src/features/links/store.ts';
import type {AppliedCommand} from '../../src/features/rings/commandStore.ts';
import type {Membership, RingAccess} from '../../src/features/rings/membershipStore.ts';
import type {MemoryTables} from './tables.ts';

export function createMemoryRingStores(
  tables: MemoryTables,
): Pick<Stores, 'commands' | 'memberships' | 'rings' | 'tournaments'> {
  const rings = tables.getTable<{ringId: string; state: RingState}>('rings');
  const commands = tables.getTable<AppliedCommand>('ringCommands');
  const memberships = tables.getTable<Membership>('memberships');
  const tournaments = tables.getTable<Tournament>('tournaments');
  const tournamentMembers = tables.getTable<{tournamentId: string; userId: string}>(
    'tournamentMembers',
  );
  const marks = tables.getTable<AthleteMark>('athleteMarks');
  const links = tables.getTable<Link>('links');

  const listStates = (isMatch: (state: RingState) => boolean): RingState[] =>
    rings.list(({state}) => isMatch(state)).map(({state}) => state);
  const findOpenRingId = (joinCode: string | null): string | undefined =>
    listStates(({ring}) => ring.status === 'open' && ring.joinCode === joinCode)[0]?.ring.id;
  const isTournamentMember = (tournamentId: string, userId: string): boolean =>
    Boolean(tournamentMembers.find({tournamentId, userId}));

  async function findAccess(ringId: string, userId: string): Promise<RingAccess | undefined> {
    const state = rings.find({ringId})?.state;
    const membership = memberships.find({ringId, userId});
    return (
      state && {
        sequenceNumber: state.sequenceNumber,
        role: membership?.role ?? null,
        hasJoinCode: membership?.hasJoinCode ?? false,
        isTournamentMember: isTournamentMember(state.ring.tournamentId, userId),
        hasLinkedAthlete: marks
          .list({ringId})
          .some(({athleteId}) => links.find({athleteId, linkedUserId: userId})),
      }
    );
  }

  const listEventsAfter: Stores['commands']['listEventsAfter'] = async (ringId, sequenceNumber) =>
    commands
      .list(command => command.ringId === ringId && command.lastSequenceNumber > sequenceNumber)
      .flatMap(({events}) => (events ? [events] : []));

  return {
    rings: {
      lock: async () => undefined,
      findState: async ringId => rings.find({ringId})?.state,
      listStates: async ringIds => listStates(({ring}) => ringIds.includes(ring.id)),
      findOpenRingId: async joinCode => findOpenRingId(joinCode),
      listFollowed: async (userId, limit) =>
        memberships
          .list({userId})
          .reverse()
          .slice(0, limit)
          .flatMap(({ringId}) => rings.find({ringId})?.state ?? []),
      listByDate: async (userId, date) =>
        listStates(
          ({ring}) =>
            ring.tournament.date === date && isTournamentMember(ring.tournamentId, userId),
        ).reverse(),
      async insert(state) {
        const {id: ringId, joinCode, tournamentId} = state.ring;
        const tournament = tournaments.find({id: tournamentId}) ?? state.ring.tournament;
        return (
          !findOpenRingId(joinCode) &&
          rings.insertUnless(
            {ringId},
            {ringId, state: {...state, ring: {...state.ring, tournament}}},
          )
        );
      },
      update: async ({ring}, state) =>
        rings.update(
          {ringId: ring.id},
          {
            state: {
              ...state,
              ring: {
                ...state.ring,
                joinCode: rings.find({ringId: ring.id})?.state.ring.joinCode ?? null,
              },
            },
          },
        ),
      delete: async ringId => tables.deleteReferences('ringId', ringId),
    },
    commands: {
      find: async (ringId, authorId, commandId) => commands.find({ringId, authorId, commandId}),
      insert: async command => commands.insert(command),
      listEventsAfter,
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
    },
    memberships: {
      findAccess,
      lockAccess: findAccess,
      async findReplay(ringId, userId, sequenceNumber) {
        const access = await findAccess(ringId, userId);
        return access && {...access, eventBatches: await listEventsAfter(ringId, sequenceNumber)};
      },
      listByRing: async ringId => memberships.list({ringId}),
      listByUser: async (userId, ringIds) =>
        memberships.list({userId}).filter(({ringId}) => ringIds.includes(ringId)),
      listScoredOpenRingIds: async userId =>
        listStates(
          ({ring}) =>
            ring.status === 'open' &&
            Boolean(memberships.find({ringId: ring.id, userId, role: 'scorer'})),
        ).map(({ring}) => ring.id),
      async save(membership) {
        const {ringId, userId, role, hasJoinCode} = membership;
        memberships.insertUnless({ringId, userId}, membership);
        memberships.update({ringId, userId}, {role, hasJoinCode});
      },
      async copyAsWatchers(sourceRingId, ringId, joinedAt) {
        for (const {userId, hasJoinCode} of memberships.list({ringId: sourceRingId})) {
          memberships.insertUnless(
            {ringId, userId},
            {ringId, userId, role: 'watcher', hasJoinCode, joinedAt},
          );
        }
      },
      setRole: async (userId, ringIds, role) =>
        memberships.update(row => row.userId === userId && ringIds.includes(row.ringId), {role}),
      delete: async (ringId, userId) => memberships.delete({ringId, userId}),
    },
    tournaments: {
      insert: async tournament => tournaments.insertUnless({id: tournament.id}, tournament),
      findForMember: async (id, userId) =>
        isTournamentMember(id, userId) ? tournaments.find({id}) : undefined,
      async addMember(tournamentId, userId) {
        tournamentMembers.insertUnless({tournamentId, userId}, {tournamentId, userId});
      },
    },
  };
}
