import {isRefusal, REFUSAL_DETAILS, type Refusal, type RefusalCode} from './domain/index.ts';

/** A refusal that the client sees as RFC 9457 problem details. `detail` is for developers. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(detail);
  }
}

/** Every other refusal depends on the ring's state and has status 409. */
const REFUSAL_STATUSES: Partial<Record<RefusalCode, number>> = {
  not_author: 403,
  not_creator: 403,
  competitor_not_found: 422,
  invalid_name: 422,
  invalid_pair: 422,
  invalid_resolution: 422,
  invalid_score: 422,
  invalid_winner: 422,
  bout_drawn: 422,
  too_many_competitors: 422,
  too_many_rounds: 422,
  wrong_format: 422,
  wrong_score_count: 422,
};

export function createRefusalProblem(code: RefusalCode): Problem {
  return new Problem(REFUSAL_STATUSES[code] ?? 409, code, REFUSAL_DETAILS[code]);
}

export function throwIfRefused<Outcome extends object>(outcome: Outcome | Refusal): Outcome {
  if (isRefusal(outcome)) {
    throw createRefusalProblem(outcome.refusal);
  }
  return outcome;
}
