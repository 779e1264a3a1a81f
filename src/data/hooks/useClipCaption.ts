import {skipToken} from '@reduxjs/toolkit/query';
import {getSeason} from '@domain';
import {useGetHistoryQuery, useListAthletesQuery} from 'data/api/athletes';
import {useAppSelector} from 'data/redux/hooks';
import {selectRingView} from 'data/redux/selectors';
import {t} from 'i18n';
import {formatCalendarDate, formatEventType, joinDetails, toCalendarDate} from 'i18n/format';

export interface ClipCaption {
  athleteName: string | undefined;
  /** The event. */
  title: string;
  /** The tournament and its date. */
  subtitle: string;
}

interface CaptionedClip {
  athleteId: string;
  ringId: string | null;
  /** Defaults to now. */
  createdAt?: string;
}

/** Names the clip's result from its cached ring, or else from History. Without either, it has only a date. */
export function useClipCaption({athleteId, ringId, createdAt}: CaptionedClip): ClipCaption {
  const createdDate = toCalendarDate(createdAt ? new Date(createdAt) : new Date());
  const ring = useAppSelector(state => (ringId ? selectRingView(state, ringId)?.ring : undefined));
  // Every row of a list calls this hook, so mounting must not refetch.
  const options = {refetchOnMountOrArgChange: false};
  const {currentData: history} = useGetHistoryQuery(
    ring ? skipToken : {athleteId, season: getSeason(createdDate)},
    options,
  );
  const {data: athletes} = useListAthletesQuery(undefined, options);
  const event = ring ?? history?.results.find(result => result.ringId === ringId);
  return {
    athleteName: athletes?.find(({id}) => id === athleteId)?.name,
    title: event ? formatEventType(event.eventType) : t('clips.untitled'),
    subtitle: joinDetails(
      event?.tournament.name,
      formatCalendarDate(event?.tournament.date ?? createdDate, 'MMM d, yyyy'),
    ),
  };
}
