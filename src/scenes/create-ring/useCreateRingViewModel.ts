import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import {isRefusal, type RingDraft, type Tournament} from '@domain';
import {useScoringLimit, type ScoringLimitPrompt} from 'components/ScoringLimit/useScoringLimit';
import {useToast} from 'components/Toast';
import {useRingSubscriptions} from 'data/hooks/useRing';
import {useRingList} from 'data/hooks/useRingList';
import {useToday} from 'data/hooks/useToday';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {createRing, setRole} from 'data/redux/ringCommands';
import {selectUserId} from 'data/redux/selectors';
import {listTournaments} from 'data/ringList';
import {describeError, t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useLeaveGuard, type LeavePrompt} from 'navigation/useLeaveGuard';
import {
  createDefaultValues,
  createRingDraft,
  ringFormSchema,
  type RingFormValues,
} from './ringForm';

interface CreateRingViewModel {
  control: Control<RingFormValues>;
  /** The user's tournaments of today and later. */
  upcomingTournaments: Tournament[];
  /** Repeats a field's error beside the button, since the field may be scrolled out of view. */
  errorSummary: string | undefined;
  isCreated: boolean;
  submitForm: () => void;
  scoringLimitPrompt: ScoringLimitPrompt | undefined;
  leavePrompt: LeavePrompt | undefined;
}

export function useCreateRingViewModel(): CreateRingViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const today = useToday();
  const userId = useAppSelector(selectUserId);
  const {rings} = useRingList();
  const tournaments = listTournaments(rings);
  const lastRing = rings.find(({ring}) => ring.createdBy === userId)?.ring;
  const {control, handleSubmit, formState} = useForm({
    defaultValues: createDefaultValues(today, tournaments, lastRing),
    resolver: yupResolver(ringFormSchema),
  });

  const {scoredRingIds, requestScoring, prompt} = useScoringLimit();
  // Watch only changes the role in the scored ring, which needs that ring on this phone.
  useRingSubscriptions(scoredRingIds);

  // One id per form, so that a double tap creates one ring.
  const [ringId] = useState(() => generateUuid());
  const [isCreated, setIsCreated] = useState(false);
  const leavePrompt = useLeaveGuard(formState.isDirty && !isCreated);
  useEffect(() => {
    if (isCreated) {
      navigation.replace('Invite', {ringId});
    }
  }, [isCreated, navigation, ringId]);

  function createScoredRing(draft: RingDraft): void {
    const submission = dispatch(createRing(draft));
    if (isRefusal(submission)) {
      showToast({message: describeError(submission.refusal)});
    } else {
      setIsCreated(true);
    }
  }

  /** Creating a ring makes its creator the scorer, so the earlier role is restored afterwards. */
  function createWatchedRing(draft: RingDraft): void {
    createScoredRing(draft);
    dispatch(setRole(draft.id, 'watcher'));
    scoredRingIds.forEach(id => dispatch(setRole(id, 'scorer')));
  }

  const submitForm = handleSubmit(values => {
    const draft = createRingDraft(ringId, values, tournaments);
    requestScoring({
      onScore: () => createScoredRing(draft),
      // After a lapse the user may be scoring several rings, of which the plan would restore only one.
      onWatch: scoredRingIds.length === 1 ? () => createWatchedRing(draft) : undefined,
    });
  });

  const errorCount = Object.keys(formState.errors).length;
  return {
    control,
    upcomingTournaments: tournaments.filter(({date}) => date >= today),
    errorSummary: errorCount > 0 ? t('createRing.errorCount', {count: errorCount}) : undefined,
    isCreated,
    submitForm: () => void submitForm(),
    scoringLimitPrompt: prompt,
    leavePrompt,
  };
}
