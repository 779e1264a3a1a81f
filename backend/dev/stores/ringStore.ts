import type {RingState, Tournament} from '../../src/domain/index.ts';
import type {Membership} from '../../src/features/rings/membershipStore.ts';
import type {RingStore} from '../../src/features/rings/ringStore.ts';
import type {MemoryTables} from './tables.ts';
import type {TournamentMemberRow} from './tournamentStore.ts';

export interface RingRow {
  ringId: string;
  state: RingState;
}

export function createMemoryRingStore(tables: MemoryTables): RingStore {
  const rings = tables.getTable<RingRow>('rings');
  const memberships = tables.getTable<Membership>('memberships');
  const tournaments = tables.getTable<Tournament>('tournaments');
  const tournamentMembers = tables.getTable<TournamentMemberRow>('tournamentMembers');

  const listStates = (isMatch: (state: RingState) => boolean): RingState[] =>
    rings.list(({state}) => isMatch(state)).map(({state}) => state);
  const findOpenRingId = (joinCode: string | null): string | undefined =>
    listStates(({ring}) => ring.status === 'open' && ring.joinCode === joinCode)[0]?.ring.id;

  return {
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
          ring.tournament.date === date &&
          tournamentMembers.has({tournamentId: ring.tournamentId, userId}),
      ).reverse(),
    async insert(state) {
      const {id: ringId, joinCode, tournamentId} = state.ring;
      const tournament = tournaments.find({id: tournamentId}) ?? state.ring.tournament;
      return (
        !findOpenRingId(joinCode) &&
        rings.insertIfAbsent(
          {ringId},
          {ringId, state: {...state, ring: {...state.ring, tournament}}},
        )
      );
    },
    update: async (_previous, state) => rings.update({ringId: state.ring.id}, {state}),
    delete: async ringId => tables.deleteReferences('ringId', ringId),
  };
}
