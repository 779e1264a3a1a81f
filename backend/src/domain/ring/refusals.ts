import {
  MAX_COMPETITOR_COUNT,
  MAX_NAME_LENGTH,
  MAX_RESULT_COUNT,
  MAX_TIEBREAK_ROUND,
} from '../limits.ts';

export const REFUSAL_DETAILS = {
  ring_closed: 'The ring is closed.',
  ring_has_results: 'A ring with entries or bouts cannot be deleted.',
  not_creator: 'Only the creator of the ring can delete it.',
  wrong_format: 'The command does not apply to the format of this ring.',
  duplicate_id: 'id is already in use in this ring.',
  invalid_name: `A name must have 1 to ${MAX_NAME_LENGTH} characters.`,
  too_many_competitors: `A ring holds at most ${MAX_COMPETITOR_COUNT} competitors.`,
  too_many_results: `A ring holds at most ${MAX_RESULT_COUNT} entries or bouts, edits included.`,
  competitor_not_found: 'The competitor is not in this ring.',
  competitor_withdrawn: 'The competitor is withdrawn.',
  competitor_has_result: 'The competitor has an entry or a bout.',
  wrong_score_count: 'The length of judgeScores must equal judgeCount.',
  invalid_score: 'Each of judgeScores must be 0.0 to 10.0 in steps of 0.1.',
  too_many_rounds: `round must be at most ${MAX_TIEBREAK_ROUND}.`,
  tiebreak_not_found: 'The competitor is not in a tied group for this round.',
  result_not_found: 'The entry or bout does not exist or is superseded.',
  not_author: 'Only the author can retract or replace an entry or bout.',
  invalid_pair: 'redId and blueId must differ.',
  invalid_winner: 'winnerId must be redId or blueId, and agree with a points decision.',
  bout_drawn: 'redPoints and bluePoints must differ in a points decision.',
  competitor_already_in_round: 'A competitor has at most one bout per round.',
  invalid_third_place: 'A third-place bout must be between the two semifinal losers.',
  conflict_changed: 'entryIds do not match an open conflict of this competitor and round.',
  invalid_resolution:
    'chosenId must be one of entryIds, or come with judgeScores for a score conflict.',
  conflict_open: 'The ring has an open conflict.',
  competitors_waiting: 'A competitor has no entry yet.',
  tiebreak_open: 'A tiebreak is unfinished.',
  bracket_undecided: 'More than one competitor is unbeaten.',
  nobody_to_place: 'The ring has no competitor to place.',
  placements_changed: 'expectedPlacements differ from the current ranking.',
} as const;

export type RefusalCode = keyof typeof REFUSAL_DETAILS;

export interface Refusal {
  refusal: RefusalCode;
}

export function createRefusal(refusal: RefusalCode): Refusal {
  return {refusal};
}

export function isRefusal(outcome: object): outcome is Refusal {
  return 'refusal' in outcome;
}
