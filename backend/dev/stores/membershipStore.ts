import type {AthleteMark} from '../../src/features/athletes/markStore.ts';
import type {Link} from '../../src/features/links/store.ts';
import type {
  Membership,
  MembershipStore,
  RingAccess,
} from '../../src/features/rings/membershipStore.ts';
import {createMemoryCommandStore} from './commandStore.ts';
import type {RingRow} from './ringStore.ts';
import type {MemoryTables} from './tables.ts';
import type {TournamentMemberRow} from './tournamentStore.ts';

export function createMemoryMembershipStore(tables: MemoryTables): MembershipStore {
  const memberships = tables.getTable<Membership>('memberships');
  const rings = tables.getTable<RingRow>('rings');
  const tournamentMembers = tables.getTable<TournamentMemberRow>('tournamentMembers');
  const marks = tables.getTable<AthleteMark>('athleteMarks');
  const links = tables.getTable<Link>('links');
  const commands = createMemoryCommandStore(tables);

  async function findAccess(ringId: string, userId: string): Promise<RingAccess | undefined> {
    const state = rings.find({ringId})?.state;
    const membership = memberships.find({ringId, userId});
    return (
      state && {
        sequenceNumber: state.sequenceNumber,
        role: membership?.role ?? null,
        hasJoinCode: membership?.hasJoinCode ?? false,
        isTournamentMember: tournamentMembers.has({tournamentId: state.ring.tournamentId, userId}),
        hasLinkedAthlete: marks
          .list({ringId})
          .some(({athleteId}) => links.has({athleteId, linkedUserId: userId})),
      }
    );
  }

  return {
    findAccess,
    lockAccess: findAccess,
    async findReplay(ringId, userId, sequenceNumber) {
      const access = await findAccess(ringId, userId);
      return (
        access && {...access, eventBatches: await commands.listEventsAfter(ringId, sequenceNumber)}
      );
    },
    listByRing: async ringId => memberships.list({ringId}),
    listByUser: async (userId, ringIds) =>
      memberships.list({userId}).filter(({ringId}) => ringIds.includes(ringId)),
    listScoredOpenRingIds: async userId =>
      memberships
        .list({userId, role: 'scorer'})
        .map(({ringId}) => ringId)
        .filter(ringId => rings.find({ringId})?.state.ring.status === 'open'),
    async save(membership) {
      const {ringId, userId, role, hasJoinCode} = membership;
      memberships.insertIfAbsent({ringId, userId}, membership);
      memberships.update({ringId, userId}, {role, hasJoinCode});
    },
    async copyAsWatchers(sourceRingId, ringId, joinedAt) {
      for (const {userId, hasJoinCode} of memberships.list({ringId: sourceRingId})) {
        memberships.insertIfAbsent(
          {ringId, userId},
          {ringId, userId, role: 'watcher', hasJoinCode, joinedAt},
        );
      }
    },
    setRole: async (userId, ringIds, role) =>
      memberships.update(row => row.userId === userId && ringIds.includes(row.ringId), {role}),
    delete: async (ringId, userId) => memberships.delete({ringId, userId}),
  };
}
