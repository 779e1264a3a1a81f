import {getAgeBand, getSeason, type AthleteProfile, type AthleteRank} from '@domain';
import {t} from 'i18n';
import {formatDivision, joinDetails, toCalendarDate} from './format';

export function formatRank(rank: AthleteRank): string {
  return t(`athletes.ranks.${rank}`);
}

/** The rank and the usual division, by the age reached in the year in which the season starts. */
export function formatAthleteSubtitle({rank, gender, birthYear}: AthleteProfile): string {
  const ageBand = getAgeBand(getSeason(toCalendarDate(new Date())) - birthYear);
  const division =
    gender === 'female' || gender === 'male'
      ? formatDivision({gender, ageBand, rankBand: ''})
      : t('athletes.ages', {ageBand});
  return joinDetails(formatRank(rank), division);
}

export function formatSeason(season: number): string {
  return `${season}–${String(season + 1).slice(-2)}`;
}

/** Averages have hundredths. A trailing zero is dropped, so 9.50 reads as a judge would show it. */
export function formatAverage(average: number): string {
  return average.toFixed(2).replace(/0$/, '');
}

export function formatDifference(difference: number): string {
  return `${difference < 0 ? '−' : '+'}${formatAverage(Math.abs(difference))}`;
}
