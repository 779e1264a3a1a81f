/** Each query is one statement, so that it reads one consistent version of a ring. */

function formatTimestamp(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A JSON array of the rows of `tableName` that belong to ring `r`. */
function selectChildren(tableName: string, orderColumn: string, columns: string): string {
  return `array_to_json(array(
    select to_json(child) from (select ${columns} from ${tableName} where ring_id = r.id order by ${orderColumn}) child
  ))`;
}

const RESULT_COLUMNS = `id, author_id as "authorId", precedence, ${formatTimestamp('created_at')} as "createdAt", superseded`;

const OVERVIEW_COLUMNS = `
  json_build_object(
    'id', r.id, 'tournamentId', r.tournament_id,
    'tournament', json_build_object('id', t.id, 'name', t.name, 'date', t.date),
    'firstRingId', r.first_ring_id, 'nextRings', r.next_rings, 'label', r.label, 'eventType', r.event_type,
    'format', r.format, 'division', r.division, 'judgeCount', r.judge_count, 'joinCode', r.join_code,
    'status', r.status, 'isPractice', r.is_practice, 'createdBy', r.created_by,
    'createdAt', ${formatTimestamp('r.created_at')}, 'closedAt', ${formatTimestamp('r.closed_at')}
  ) as ring,
  r.ranking,
  ${selectChildren('competitors', '"order"', 'id, origin_id as "originId", name, "order", status')} as competitors`;

const BOUTS_COLUMN = `
  ${selectChildren(
    'bouts',
    'ordinal',
    `${RESULT_COLUMNS}, round_no as "roundNo", red_id as "redId", blue_id as "blueId", red_points as "redPoints",
    blue_points as "bluePoints", winner_id as "winnerId", decision, is_third_place as "isThirdPlace"`,
  )} as bouts`;

const RING_TABLES = 'rings r join tournaments t on t.id = r.tournament_id';

const SELECT_STATES_SQL = `
  select ${OVERVIEW_COLUMNS}, r.sequence_number as "sequenceNumber", r.tiebreaks,
  ${selectChildren(
    'score_entries',
    'ordinal',
    `${RESULT_COLUMNS}, competitor_id as "competitorId", round, group_ids as "groupIds", is_pick as "isPick", version,
    array(select round(tenths / 10.0, 1) from unnest(judge_score_tenths) tenths) as "judgeScores"`,
  )} as entries,
  ${BOUTS_COLUMN},
  ${selectChildren(
    'conflicts',
    'ordinal',
    `id, kind, competitor_id as "competitorId", round, group_ids as "groupIds", entry_ids as "entryIds", status,
    resolved_by as "resolvedBy", resolved_value as "resolvedValue"`,
  )} as conflicts
  from ${RING_TABLES}`;

export const FIND_STATE = {name: 'findState', sql: `${SELECT_STATES_SQL} where r.id = :ringId`};

export const LIST_STATES_SQL = `${SELECT_STATES_SQL} where r.id = any(:ringIds)`;

export const LIST_FOLLOWED_SQL = `
  select ${OVERVIEW_COLUMNS} from ${RING_TABLES}
  join memberships m on m.ring_id = r.id
  where m.user_id = :userId
  order by m.joined_at desc limit :limit`;

export const LIST_BY_DATE_SQL = `
  select ${OVERVIEW_COLUMNS} from ${RING_TABLES}
  join tournament_members m on m.tournament_id = t.id
  where m.user_id = :userId and t.date = :date
  order by r.created_at desc`;
