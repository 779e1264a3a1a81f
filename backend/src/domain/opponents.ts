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
  const headToHead: HeadToHead = {
    ringCount: new Set(outcomes.map(({ring}) => ring.id)).size,
    boutWinCount: 0,
    boutLossCount: 0,
    aheadCount: 0,
    behindCount: 0,
    levelCount: 0,
  };
  for (const {athletePlace, opponentPlace, bouts} of outcomes) {
    for (const {isWin} of bouts) {
      headToHead[isWin ? 'boutWinCount' : 'boutLossCount'] += 1;
    }
    if (athletePlace === null || opponentPlace === null) {
      continue;
    }
    if (athletePlace === opponentPlace) {
      headToHead.levelCount += 1;
    } else {
      headToHead[athletePlace < opponentPlace ? 'aheadCount' : 'behindCount'] += 1;
    }
  }
  return headToHead;
}
