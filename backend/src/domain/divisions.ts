export const DIVISION_GENDERS = ['female', 'male', 'mixed'] as const;
export const AGE_BANDS = [
  '8 & under',
  '9–10',
  '11–12',
  '13–14',
  '15–17',
  '18–29',
  '30–39',
  '40–49',
  '50–59',
  '60–69',
  '70+',
] as const;
export const RANK_BANDS = [
  'Color Belt',
  '1st Degree',
  '2nd–3rd Degree',
  '4th–5th Degree',
  '6th Degree and up',
] as const;

const OLDEST_JUNIOR_AGE = 17;

export type DivisionGender = (typeof DIVISION_GENDERS)[number];

export interface Division {
  gender: DivisionGender;
  /** One of `AGE_BANDS`, or custom text for merged rings. */
  ageBand: string;
  /** One of `RANK_BANDS`, or custom text for merged rings. */
  rankBand: string;
}

/** Returns the first band whose highest age is at least `age`. The last band has no limit. */
export function getAgeBand(age: number): (typeof AGE_BANDS)[number] {
  return AGE_BANDS.find(band => age <= Number(band.match(/\d+/g)?.pop())) ?? '70+';
}

/** Returns `unknown` for custom text that names no age or spans both groups. */
export function getAgeGroup(ageBand: string): 'junior' | 'adult' | 'unknown' {
  const ages = (ageBand.match(/\d+/g) ?? []).map(Number);
  if (ages.length === 0) {
    return 'unknown';
  }
  const excludesLimit = /\b(?:under|u)[\s-]*\d/i.test(ageBand);
  const hasNoMinimum = excludesLimit || /\b(?:under|younger)\b/i.test(ageBand);
  const hasNoMaximum = /\+|\b(?:up(?! to)|over|older)\b/i.test(ageBand);
  const oldestAge = Math.max(...ages) - (excludesLimit ? 1 : 0);
  if (!hasNoMaximum && oldestAge <= OLDEST_JUNIOR_AGE) {
    return 'junior';
  }
  return !hasNoMinimum && Math.min(...ages) > OLDEST_JUNIOR_AGE ? 'adult' : 'unknown';
}
