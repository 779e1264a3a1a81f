import {useState} from 'react';
import {EVENT_TYPES, getRingFormat, isRefusal, type EventType, type RingFormat} from '@domain';
import {useToast} from 'components/Toast';
import {useListRingsQuery} from 'data/api/rings';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {startNextEvent} from 'data/redux/ringCommands';
import {selectPlanStatus, selectRingViews} from 'data/redux/selectors';
import type {RingView} from 'data/redux/slices/rings';
import {describeError} from 'i18n';
import {getGroupRingIds, suggestEventType, type RingIdsByEventType} from './groupRings';
import {useOpenGroupRing} from './useOpenGroupRing';

interface NextEventViewModel {
  eventOptions: {eventType: EventType; isStarted: boolean}[];
  eventType: EventType;
  /** Whether the group already has a ring for `eventType`. */
  isStarted: boolean;
  format: RingFormat;
  withdrawnIds: string[];
  competingCount: number;
  /** Whether starting makes this user a watcher of the current ring. */
  willSwitchRing: boolean;
  setEventType: (eventType: EventType) => void;
  setFormat: (format: RingFormat) => void;
  toggleCompetitor: (competitorId: string) => void;
  submitChoice: () => void;
}

function useGroupRingIds({ring}: RingView): RingIdsByEventType {
  const views = useAppSelector(state =>
    ring.isPractice ? state.practice.rings : selectRingViews(state),
  );
  const {data: summaries = []} = useListRingsQuery(undefined, {skip: ring.isPractice});
  const unavailableIds = useAppSelector(state => state.rings.unavailableIds);
  const ringIds = getGroupRingIds(
    ring,
    [...summaries, ...Object.values(views)].map(known => known.ring),
  );
  // `nextRings` still lists a deleted ring, whose event can be started again.
  return Object.fromEntries(
    Object.entries(ringIds).filter(([, id]) => id in views || !unavailableIds.includes(id)),
  );
}

export function useNextEventViewModel(view: RingView, onClose: () => void): NextEventViewModel {
  const {ring, competitors} = view;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const openRing = useOpenGroupRing(ring.id);
  const isPremium = useAppSelector(state => selectPlanStatus(state) === 'premium');
  const groupRingIds = useGroupRingIds(view);

  const [eventType, setEventType] = useState(() => suggestEventType(ring, groupRingIds));
  const [format, setFormat] = useState<RingFormat>('scored');
  const [withdrawnIds, setWithdrawnIds] = useState(() =>
    competitors.filter(({status}) => status === 'withdrawn').map(({id}) => id),
  );
  const startedRingId = groupRingIds[eventType];

  function submitChoice(): void {
    const choice = {eventType, format: getRingFormat(eventType, format), withdrawnIds};
    const submission = startedRingId
      ? {ringId: startedRingId}
      : dispatch(startNextEvent(ring, choice));
    onClose();
    if (isRefusal(submission)) {
      showToast({message: describeError(submission.refusal)});
    } else {
      openRing(submission.ringId);
    }
  }

  return {
    eventOptions: EVENT_TYPES.filter(option => option !== ring.eventType).map(option => ({
      eventType: option,
      isStarted: option in groupRingIds,
    })),
    eventType,
    isStarted: startedRingId !== undefined,
    format,
    withdrawnIds,
    competingCount: competitors.filter(({id}) => !withdrawnIds.includes(id)).length,
    willSwitchRing: ring.status === 'open' && !ring.isPractice && !isPremium,
    setEventType,
    setFormat,
    toggleCompetitor: competitorId =>
      setWithdrawnIds(ids =>
        ids.includes(competitorId) ? ids.filter(id => id !== competitorId) : [...ids, competitorId],
      ),
    submitChoice,
  };
}
