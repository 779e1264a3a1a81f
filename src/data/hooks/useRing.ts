import {useCallback, useEffect} from 'react';
import {isRefusal} from '@domain';
import {useToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {submitRingAction} from 'data/redux/ringCommands';
import {selectRingView} from 'data/redux/selectors';
import {ringsSubscribed, ringsUnsubscribed} from 'data/redux/slices/connection';
import type {ScorerAction} from 'data/redux/slices/queue';
import type {RingView} from 'data/redux/slices/rings';
import {describeError} from 'i18n';

/** Keeps the rings live on this phone while the calling component is mounted. */
export function useRingSubscriptions(ringIds: string[]): void {
  const dispatch = useAppDispatch();
  const serializedIds = ringIds.join();
  useEffect(() => {
    const ids = serializedIds.split(',').filter(Boolean);
    dispatch(ringsSubscribed(ids));
    return () => void dispatch(ringsUnsubscribed(ids));
  }, [dispatch, serializedIds]);
}

/** A real or practice ring, live, with this phone's pending commands applied. Undefined until it has loaded. */
export function useRing(ringId: string): RingView | undefined {
  useRingSubscriptions([ringId]);
  return useAppSelector(state => selectRingView(state, ringId));
}

/** The returned function applies an action, or shows why it is refused. It returns whether it was applied. */
export function useSubmitRingAction(ringId: string): (action: ScorerAction) => boolean {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    action => {
      const submission = dispatch(submitRingAction(ringId, action));
      if (isRefusal(submission)) {
        showToast({message: describeError(submission.refusal)});
      }
      return !isRefusal(submission);
    },
    [dispatch, ringId, showToast],
  );
}
