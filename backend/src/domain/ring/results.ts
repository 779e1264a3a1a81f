import {MAX_RESULT_COUNT} from '../limits.ts';
import type {CommandContext} from './commands.ts';
import {createRefusal, type Refusal} from './refusals.ts';
import type {AuthoredResult, RingState} from './state.ts';

/** Returns the entries or bouts that are not superseded, in order of precedence. */
export function getActiveResults<Result extends AuthoredResult>(
  results: readonly Result[],
): Result[] {
  return results
    .filter(result => !result.superseded)
    .sort((left, right) => left.precedence - right.precedence);
}

export function createAuthoredResult(
  results: readonly AuthoredResult[],
  command: CommandContext & {id: string},
  predecessor: AuthoredResult | undefined,
): AuthoredResult {
  return {
    id: command.id,
    authorId: command.authorId,
    precedence: predecessor?.precedence ?? results.length,
    createdAt: command.issuedAt,
    superseded: false,
  };
}

export function checkNewResult(results: readonly AuthoredResult[], id: string): Refusal | null {
  if (results.some(result => result.id === id)) {
    return createRefusal('duplicate_id');
  }
  return results.length >= MAX_RESULT_COUNT ? createRefusal('too_many_results') : null;
}

export function checkOwnResult(
  results: readonly AuthoredResult[],
  id: string,
  authorId: string,
): Refusal | null {
  const result = results.find(candidate => candidate.id === id);
  if (!result || result.superseded) {
    return createRefusal('result_not_found');
  }
  return result.authorId === authorId ? null : createRefusal('not_author');
}

export function checkCanCompete(state: RingState, competitorId: string): Refusal | null {
  const competitor = state.competitors.find(({id}) => id === competitorId);
  if (!competitor) {
    return createRefusal('competitor_not_found');
  }
  return competitor.status === 'withdrawn' ? createRefusal('competitor_withdrawn') : null;
}

export function hasResult(state: RingState, competitorId: string): boolean {
  return (
    getActiveResults(state.entries).some(entry => entry.competitorId === competitorId) ||
    getActiveResults(state.bouts).some(
      bout => bout.redId === competitorId || bout.blueId === competitorId,
    )
  );
}

export function getParticipantIds(state: RingState): string[] {
  return state.competitors.filter(({status}) => status !== 'withdrawn').map(({id}) => id);
}
