import {isPlaceholderName, normalizeName} from './names.ts';

/** Counted from the athlete's side. */
export interface HeadToHead {
  ringCount: number;
  boutWinCount: number;
  boutLossCount: number;
  /** Closed rings in which the athlete placed ahead of, behind, or level with the opponent. */
  aheadCount: number;
  behindCount: number;
  levelCount: number;
}

/** One ring that an athlete shared with an opponent. Places are null until it closes. */
export interface SharedOutcome {
  ring: {id: string};
  athletePlace: number | null;
  opponentPlace: number | null;
  bouts: {isWin: boolean}[];
}

/**
 * Equal for spellings that differ in case, Latin accents, punctuation or spacing.
 * Null for a placeholder and for a name without a letter, which identify nobody.
 */
export function createNameKey(name: string): string | null {
  if (isPlaceholderName(normalizeName(name))) {
    return null;
  }
  const nameKey = name
    .normalize('NFKD')
    .toLowerCase()
    // In other scripts a combining mark makes a different letter.
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
  return /\p{L}/u.test(nameKey) ? nameKey : null;
}

export function countHeadToHead(outcomes: readonly SharedOutcome[]): HeadToHead {
  const bouts = outcomes.flatMap(outcome => outcome.bouts);
  const placeLeads = outcomes.flatMap(({athletePlace, opponentPlace}) =>
    athletePlace === null || opponentPlace === null ? [] : [opponentPlace - athletePlace],
  );
  return {
    ringCount: new Set(outcomes.map(({ring}) => ring.id)).size,
    boutWinCount: bouts.filter(({isWin}) => isWin).length,
    boutLossCount: bouts.filter(({isWin}) => !isWin).length,
    aheadCount: placeLeads.filter(lead => lead > 0).length,
    behindCount: placeLeads.filter(lead => lead < 0).length,
    levelCount: placeLeads.filter(lead => lead === 0).length,
  };
}
