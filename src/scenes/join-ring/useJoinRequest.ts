import {useRef, useState} from 'react';
import {useScoringLimit, type ScoringLimitPrompt} from 'components/ScoringLimit/useScoringLimit';
import {getErrorCode} from 'data/api/client';
import {useJoinRingMutation} from 'data/api/rings';
import type {RequestBody} from 'data/api/types';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {describeError, t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useServices} from 'services';
import {waitForEmptyQueue} from './waitForEmptyQueue';

type JoinBody = RequestBody<'joinRing'>;

interface JoinRequest {
  /** Opens the ring on success. Ignored while an earlier call is running. */
  joinRing: (body: JoinBody) => Promise<void>;
  isJoining: boolean;
  scoringLimitPrompt: ScoringLimitPrompt | undefined;
}

export function useJoinRequest(showError: (message: string) => void): JoinRequest {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  const isPremium = useAppSelector(selectPlanStatus) === 'premium';
  const [postMembership] = useJoinRingMutation();
  const {openPrompt, prompt} = useScoringLimit();
  const [isJoining, setIsJoining] = useState(false);
  // A camera reports several frames before the state above is rendered.
  const isJoiningRef = useRef(false);

  async function requestMembership(body: JoinBody): Promise<void> {
    // After a switch the server refuses the old ring's scores, and a queued ring would switch the user back.
    if (body.role === 'scorer' && !isPremium && !(await dispatch(waitForEmptyQueue()))) {
      showError(t('joinRing.queueNotSent'));
      return;
    }
    if (!navigation.isFocused()) {
      return;
    }
    const {data, error} = await postMembership(body);
    if (!navigation.isFocused()) {
      return;
    }
    if (data) {
      haptics.confirmSave();
      navigation.replace('RingLive', {ringId: data.ring.id});
    } else if (getErrorCode(error) === 'scoring_limit') {
      openPrompt({
        onScore: () => void joinRing({...body, switchRing: true}),
        onWatch: () => void joinRing({...body, role: 'watcher'}),
      });
    } else {
      haptics.signalError();
      showError(describeError(getErrorCode(error)));
    }
  }

  async function joinRing(body: JoinBody): Promise<void> {
    if (isJoiningRef.current) {
      return;
    }
    isJoiningRef.current = true;
    setIsJoining(true);
    await requestMembership(body);
    isJoiningRef.current = false;
    setIsJoining(false);
  }

  return {joinRing, isJoining, scoringLimitPrompt: prompt};
}
