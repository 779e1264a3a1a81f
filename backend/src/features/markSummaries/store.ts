import type {Knex} from 'knex';
import type {AthleteResult} from '../../domain/index.ts';
import type {Schemas} from '../../http/api.ts';
import type {AthleteMark} from '../athletes/markStore.ts';

type SharedResult = Schemas['SharedResult'];

/** Another named competitor of the athlete's ring. `place` and `total` are null until it closes. */
export interface Participant {
  competitorId: string;
  name: string;
  nameKey: string;
  place: number | null;
  total: number | null;
  /** Against the athlete, from the athlete's side. */
  bouts: SharedResult['bouts'];
}

export interface Participation extends Pick<
  SharedResult,
  'ring' | 'athleteId' | 'athletePlace' | 'athleteTotal'
> {
  ringCreatedAt: string;
  /** Empty when the athlete is withdrawn. */
  participants: Participant[];
}

/** What History and opponents need of one marked ring, as of the ring's `sequenceNumber`. */
export interface MarkSummary extends AthleteMark {
  sequenceNumber: number;
  result: AthleteResult | null;
  participation: Participation;
}

/** Read only after `refreshMarkSummaries`. The order of every list is undefined. */
export interface MarkSummaryStore {
  /** The marks that have no summary of their ring's current sequence number. */
  listOutdatedMarks(athleteIds: string[]): Promise<AthleteMark[]>;
  listResults(athleteId: string, ringIds: string[]): Promise<AthleteResult[]>;
  /** With `nameKeys`, only the rings that have a participant with one of them. */
  listParticipations(athleteIds: string[], nameKeys?: string[]): Promise<Participation[]>;
  /** Inserts or replaces. Skips a summary whose mark is gone, or that is older than the stored one. */
  save(summaries: MarkSummary[]): Promise<void>;
}

/** Tests the `name_keys` column. Unlike `&&`, `= any` hashes a long list. */
export const HAS_NAME_KEY_SQL =
  'exists (select from unnest(name_keys) name_key where name_key = any(:nameKeys))';

/** A subquery, since the planner expects few marks per athlete and would run a join in quadratic time. */
const IS_OUTDATED_SQL = `
  r.sequence_number is distinct from (
    select sequence_number from mark_summaries where athlete_id = m.athlete_id and ring_id = m.ring_id
  )`;

/** `skip locked` passes over a mark that is being deleted. `order by` prevents deadlocks between saves. */
const SAVE_SQL = `
  insert into mark_summaries (athlete_id, ring_id, sequence_number, name_keys, result, participation)
  select m.athlete_id, m.ring_id, s."sequenceNumber", s."nameKeys", s.result, s.participation
  from json_to_recordset(?) as s (
    "athleteId" uuid, "ringId" uuid, "competitorId" uuid, "sequenceNumber" integer,
    "nameKeys" text[], result json, participation json
  )
  join athlete_marks m on (m.athlete_id, m.ring_id, m.competitor_id) = (s."athleteId", s."ringId", s."competitorId")
  order by m.athlete_id, m.ring_id
  for key share of m skip locked
  on conflict (athlete_id, ring_id) do update
  set sequence_number = excluded.sequence_number, name_keys = excluded.name_keys,
    result = excluded.result, participation = excluded.participation
  where excluded.sequence_number > mark_summaries.sequence_number`;

export function createMarkSummaryStore(knex: Knex): MarkSummaryStore {
  return {
    listOutdatedMarks: athleteIds =>
      knex('athleteMarks as m')
        .join('rings as r', 'r.id', 'm.ringId')
        .whereIn('m.athleteId', athleteIds)
        .whereRaw(IS_OUTDATED_SQL)
        .select<AthleteMark[]>('m.*'),
    async listResults(athleteId, ringIds) {
      const rows = await knex('markSummaries')
        .where({athleteId})
        .whereRaw('ring_id = any(:ringIds)', {ringIds})
        .whereNotNull('result')
        .select<{result: AthleteResult}[]>('result');
      return rows.map(row => row.result);
    },
    async listParticipations(athleteIds, nameKeys) {
      const query = knex('markSummaries').whereIn('athleteId', athleteIds);
      if (nameKeys) {
        query.whereRaw(HAS_NAME_KEY_SQL, {nameKeys});
      }
      const rows = await query.select<{participation: Participation}[]>('participation');
      return rows.map(row => row.participation);
    },
    async save(summaries) {
      const rows = summaries.map(summary => ({
        ...summary,
        nameKeys: summary.participation.participants.map(({nameKey}) => nameKey),
      }));
      await knex.raw(SAVE_SQL, [JSON.stringify(rows)]);
    },
  };
}
