import {useState} from 'react';
import {getSeason, groupBy, type AthleteResult} from '@domain';
import {useGetHistoryQuery, type History} from 'data/api/athletes';
import {getErrorCode} from 'data/api/client';
import {t} from 'i18n';
import {toCalendarDate} from 'i18n/format';
import {formatSeason} from 'i18n/formatAthletes';

type AthleteSegment = 'season' | 'results' | 'clips' | 'people';

export interface AthleteViewModel {
  segments: {value: AthleteSegment; text: string}[];
  segment: AthleteSegment;
  selectSegment: (segment: AthleteSegment) => void;
  seasons: number[];
  season: number;
  isCurrentSeason: boolean;
  selectSeason: (season: number) => void;
  /** Undefined until the selected season has loaded. */
  history: History | undefined;
  /** The results of each tournament, newest first. */
  resultGroups: AthleteResult[][];
  errorCode: string | undefined;
  reloadHistory: () => void;
}

export function useAthleteViewModel(athleteId: string): AthleteViewModel {
  const currentSeason = getSeason(toCalendarDate(new Date()));
  const [segment, selectSegment] = useState<AthleteSegment>('season');
  const [season, selectSeason] = useState(currentSeason);
  // `data` is the last season that loaded, which keeps the picker in place while another loads.
  const {
    data,
    currentData: history,
    error,
    refetch,
  } = useGetHistoryQuery({athleteId, season}, {refetchOnMountOrArgChange: true});
  return {
    segments: [
      {value: 'season', text: data?.lockedPreview ? t('history.today') : formatSeason(season)},
      {value: 'results', text: t('history.results')},
      {value: 'clips', text: t('clips.title')},
      {value: 'people', text: t('history.people')},
    ],
    segment,
    selectSegment,
    seasons: data?.seasons ?? [],
    season,
    isCurrentSeason: season === currentSeason,
    selectSeason,
    history,
    resultGroups: [...groupBy(history?.results ?? [], ({tournament}) => tournament.id).values()],
    errorCode: getErrorCode(error),
    reloadHistory: () => void refetch(),
  };
}
