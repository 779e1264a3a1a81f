import type {Knex} from 'knex';
import {runPrepared} from '../../database/preparedStatements.ts';
import type {RingEvent, Role} from '../../domain/index.ts';

export interface Membership {
  ringId: string;
  userId: string;
  role: Role;
  /** True after creating the ring or joining it by code. Only these members can score and see the code. */
  hasJoinCode: boolean;
  joinedAt: string;
}

/** How a user relates to an existing ring. */
export interface RingAccess {
  sequenceNumber: number;
  role: Role | null;
  hasJoinCode: boolean;
  /** Every member of a ring is also a member of its tournament. */
  isTournamentMember: boolean;
  /** An athlete whom the user is linked to is marked in the ring. This allows watching only. */
  hasLinkedAthlete: boolean;
}

export interface RingReplay extends RingAccess {
  /** As `CommandStore.listEventsAfter` returns them. */
  eventBatches: RingEvent[][];
}

export interface MembershipStore {
  findAccess(ringId: string, userId: string): Promise<RingAccess | undefined>;
  /** `findAccess` and `RingStore.lock` in one statement. */
  lockAccess(ringId: string, userId: string): Promise<RingAccess | undefined>;
  /**
   * `findAccess` and the events after `sequenceNumber` in one statement, since a whole venue can
   * reconnect at once. It reads no events when there are more than `maxEventCount`.
   */
  findReplay(
    ringId: string,
    userId: string,
    sequenceNumber: number,
    maxEventCount: number,
  ): Promise<RingReplay | undefined>;
  listByRing(ringId: string): Promise<Membership[]>;
  listByUser(userId: string, ringIds: string[]): Promise<Membership[]>;
  listScoredOpenRingIds(userId: string): Promise<string[]>;
  /** Inserts the membership, or updates its role and hasJoinCode. */
  save(membership: Membership): Promise<void>;
  /** Adds the members of `sourceRingId` to `ringId` as watchers, keeping existing memberships. */
  copyAsWatchers(sourceRingId: string, ringId: string, joinedAt: string): Promise<void>;
  setRole(userId: string, ringIds: string[], role: Role): Promise<void>;
  delete(ringId: string, userId: string): Promise<void>;
}

const FIND_ACCESS_SQL = `
  select r.sequence_number as "sequenceNumber", m.role, coalesce(m.has_join_code, false) as "hasJoinCode",
    t.user_id is not null as "isTournamentMember",
    exists (
      select from links l join athlete_marks a on a.athlete_id = l.athlete_id
      where l.linked_user_id = :userId and a.ring_id = r.id
    ) as "hasLinkedAthlete"
  from rings r
  left join memberships m on m.ring_id = r.id and m.user_id = :userId
  left join tournament_members t on t.tournament_id = r.tournament_id and t.user_id = :userId
  where r.id = :ringId`;

const FIND_ACCESS = {name: 'findAccess', sql: FIND_ACCESS_SQL};
const LOCK_ACCESS = {name: 'lockAccess', sql: `${FIND_ACCESS_SQL} for no key update of r`};
/** Pruned commands are filtered in the aggregate, for the reason given at `LIST_EVENTS_AFTER`. */
const FIND_REPLAY = {
  name: 'findReplay',
  sql: `
    select "sequenceNumber", role, "hasJoinCode", "isTournamentMember", "hasLinkedAthlete",
      (
        select coalesce(json_agg(events order by last_sequence_number) filter (where events is not null), '[]')
        from ring_commands
        where ring_id = :ringId and last_sequence_number > :sequenceNumber
          and access."sequenceNumber" - :sequenceNumber <= :maxEventCount
      ) as "eventBatches"
    from (${FIND_ACCESS_SQL}) access`,
};

const COPY_AS_WATCHERS_SQL = `
  insert into memberships (ring_id, user_id, role, has_join_code, joined_at)
  select :ringId, user_id, 'watcher', has_join_code, :joinedAt from memberships where ring_id = :sourceRingId
  on conflict do nothing`;

export function createMembershipStore(knex: Knex): MembershipStore {
  return {
    async findAccess(ringId, userId) {
      const [access] = await runPrepared<RingAccess>(knex, FIND_ACCESS, {ringId, userId});
      return access;
    },
    async lockAccess(ringId, userId) {
      const [access] = await runPrepared<RingAccess>(knex, LOCK_ACCESS, {ringId, userId});
      return access;
    },
    async findReplay(ringId, userId, sequenceNumber, maxEventCount) {
      const bindings = {ringId, userId, sequenceNumber, maxEventCount};
      const [replay] = await runPrepared<RingReplay>(knex, FIND_REPLAY, bindings);
      return replay;
    },
    listByRing: ringId => knex<Membership>('memberships').where({ringId}),
    listByUser: (userId, ringIds) =>
      knex<Membership>('memberships').where({userId}).whereIn('ringId', ringIds),
    listScoredOpenRingIds: userId =>
      knex('memberships')
        .join('rings', 'rings.id', 'ringId')
        .where({userId, role: 'scorer', status: 'open'})
        .pluck('id'),
    async save(membership) {
      await knex('memberships')
        .insert(membership)
        .onConflict(['ringId', 'userId'])
        .merge(['role', 'hasJoinCode']);
    },
    async copyAsWatchers(sourceRingId, ringId, joinedAt) {
      await knex.raw(COPY_AS_WATCHERS_SQL, {sourceRingId, ringId, joinedAt});
    },
    setRole: (userId, ringIds, role) =>
      knex('memberships').where({userId}).whereIn('ringId', ringIds).update({role}),
    delete: (ringId, userId) => knex('memberships').where({ringId, userId}).delete(),
  };
}
