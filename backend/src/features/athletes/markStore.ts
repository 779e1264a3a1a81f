import type {Knex} from 'knex';
import type {Ring} from '../../domain/index.ts';

/** `userId` says that this competitor is their athlete. An athlete has at most one mark per ring. */
export interface AthleteMark {
  ringId: string;
  competitorId: string;
  /** Always the athlete's owner. */
  userId: string;
  athleteId: string;
}

export interface MarkDetails extends AthleteMark {
  ringStatus: Ring['status'];
  /** The tournament's calendar date. */
  date: string;
  /** Null while the ring is open, and for a withdrawn competitor. */
  place: number | null;
}

export interface MarkStore {
  /** The marks of all users. */
  listByRing(ringId: string): Promise<AthleteMark[]>;
  /** In chronological order: by tournament date, then by closing time, open rings last. */
  listByAthletes(athleteIds: string[]): Promise<MarkDetails[]>;
  /** Like `listByAthletes`, for the given rings. */
  listInRings(athleteIds: string[], ringIds: string[]): Promise<MarkDetails[]>;
  /** Like `listByAthletes`, for open rings and tournaments on or after `firstDate`. */
  listRecent(athleteIds: string[], firstDate: string): Promise<MarkDetails[]>;
  /** Skips a mark whose athlete, or whose competitor and user, already has one in that ring. */
  insert(marks: AthleteMark[]): Promise<void>;
  delete(ringId: string, athleteIds: string[]): Promise<void>;
}

export function createMarkStore(knex: Knex): MarkStore {
  const queryDetails = (athleteIds: string[]): Knex.QueryBuilder<object, MarkDetails[]> =>
    knex('athleteMarks as m')
      .join('rings as r', 'r.id', 'm.ringId')
      .join('tournaments as t', 't.id', 'r.tournamentId')
      .leftJoin('placements as p', {'p.ringId': 'm.ringId', 'p.competitorId': 'm.competitorId'})
      .whereIn('m.athleteId', athleteIds)
      .orderBy(['t.date', 'r.closedAt', 'r.createdAt', 'r.id'])
      .select<MarkDetails[]>('m.*', 'r.status as ringStatus', 't.date', 'p.place');
  return {
    listByRing: ringId => knex<AthleteMark>('athleteMarks').where({ringId}),
    listByAthletes: athleteIds => queryDetails(athleteIds),
    listInRings: (athleteIds, ringIds) =>
      queryDetails(athleteIds).whereRaw('m.ring_id = any(:ringIds)', {ringIds}),
    listRecent: (athleteIds, firstDate) =>
      queryDetails(athleteIds).whereRaw("(r.status = 'open' or t.date >= ?)", [firstDate]),
    async insert(marks) {
      if (marks.length > 0) {
        await knex('athleteMarks').insert(marks).onConflict().ignore();
      }
    },
    delete: (ringId, athleteIds) =>
      knex('athleteMarks').where({ringId}).whereIn('athleteId', athleteIds).delete(),
  };
}
