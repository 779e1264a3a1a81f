import {getActiveResults, summarizeRing} from '@domain';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {createRing} from 'data/redux/ringCommands';
import {boutDraftCleared} from 'data/redux/slices/boutDrafts';
import {practiceRingsChanged} from 'data/redux/slices/practice';
import type {RingView} from 'data/redux/slices/rings';
import {ringScoreDraftsCleared} from 'data/redux/slices/scoreDrafts';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {
  createSampleDraft,
  getSampleRingId,
  SAMPLE_EVENT_TYPES,
  type SampleEventType,
} from './samples';

export interface Sample {
  eventType: SampleEventType;
  /** Undefined until the sample is started. */
  progressText: string | undefined;
  actionText: string;
  openRing: () => void;
}

interface PracticeViewModel {
  samples: Sample[];
  canReset: boolean;
  resetPractice: () => void;
}

function describeProgress(view: RingView): string {
  const {leaders, performedCount, participantCount} = summarizeRing(view, view.role);
  if (view.ring.status === 'closed') {
    return t('practice.wonBy', {name: leaders[0]?.name ?? ''});
  }
  return view.ring.format === 'bracket'
    ? t('practice.boutCount', {count: getActiveResults(view.bouts).length})
    : t('practice.scoredCount', {count: performedCount, total: participantCount});
}

export function usePracticeViewModel(): PracticeViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const views = useAppSelector(state => state.practice.rings);

  function getSample(eventType: SampleEventType): Sample {
    const ringId = getSampleRingId(eventType);
    const view = views[ringId];
    if (!view) {
      const openRing = (): void => {
        dispatch(createRing(createSampleDraft(eventType, new Date())));
        navigation.navigate('RingLive', {ringId});
      };
      return {eventType, progressText: undefined, actionText: t('practice.start'), openRing};
    }
    const isClosed = view.ring.status === 'closed';
    return {
      eventType,
      progressText: describeProgress(view),
      actionText: t(isClosed ? 'practice.seePodium' : 'common.continue'),
      openRing: () => navigation.navigate(isClosed ? 'Podium' : 'RingLive', {ringId}),
    };
  }

  return {
    samples: SAMPLE_EVENT_TYPES.map(getSample),
    canReset: Object.keys(views).length > 0,
    resetPractice() {
      for (const ringId of Object.keys(views)) {
        dispatch(boutDraftCleared(ringId));
        dispatch(ringScoreDraftsCleared(ringId));
      }
      dispatch(practiceRingsChanged({}));
    },
  };
}
