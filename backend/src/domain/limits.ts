export const MAX_COMPETITOR_COUNT = 128;
export const MAX_TIEBREAK_ROUND = 20;
export const MAX_NAME_LENGTH = 80;
export const MAX_BOUT_POINTS = 99;
/** Entries or bouts of one ring, superseded ones included. Bounds the size of a snapshot. */
export const MAX_RESULT_COUNT = 4000;
export const LAST_MEDAL_PLACE = 3;
