import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useReducer} from 'react';
import type {Bracket} from '@domain';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectSocketRingIds} from 'data/redux/selectors';
import {boutDraftCleared, type BoutDraft} from 'data/redux/slices/boutDrafts';
import {boutPointsChanged} from 'data/redux/slices/connection';
import {canScore, type RingView} from 'data/redux/slices/rings';
import type {AppThunk} from 'data/redux/store';
import type {LiveBout} from './bracketTree';
import {isStillToFinish, sumDraftPoints} from './runningBout';

/** The server replays no running points, so a watcher who joins late waits for the next report. */
export const REPORT_INTERVAL_MS = 5000;
export const REPORT_LIFETIME_MS = 30_000;

/** Removes this phone's draft and its running points from the watchers' phones. */
export function clearBoutDraft(ringId: string): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(boutDraftCleared(ringId));
    if (selectSocketRingIds(getState()).includes(ringId)) {
      dispatch(boutPointsChanged({ringId}));
    }
  };
}

/** Reports `bout` on each change, after a reconnection and periodically, from the focused screen only. */
function useReportBout(ringId: string, bout: LiveBout | undefined): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isConnected = useAppSelector(
    state =>
      state.connection.socketStatus === 'open' && selectSocketRingIds(state).includes(ringId),
  );
  useEffect(() => {
    if (!bout || !isConnected || !isFocused) {
      return undefined;
    }
    const sendReport = (): void => void dispatch(boutPointsChanged({ringId, bout}));
    sendReport();
    const timer = setInterval(sendReport, REPORT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [bout, dispatch, isConnected, isFocused, ringId]);
}

/** Returns the first report that is still current. The reports of several scorers are never combined. */
function useReportedBout(ringId: string, bracket: Bracket): LiveBout | undefined {
  const reports = useAppSelector(state => state.connection.liveBouts[ringId]);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const report = Object.values(reports ?? {}).find(
    ({bout, receivedAtMs}) =>
      Date.now() < receivedAtMs + REPORT_LIFETIME_MS && isStillToFinish(bracket, bout),
  );
  useEffect(() => {
    if (!report) {
      return undefined;
    }
    const timer = setTimeout(renderAgain, report.receivedAtMs + REPORT_LIFETIME_MS - Date.now());
    return () => clearTimeout(timer);
  });
  return report?.bout;
}

interface RunningBout {
  /** This phone's count. It outlives another scorer's result, so that it can still be entered. */
  draft: BoutDraft | undefined;
  /** The bout in the ring now: this phone's count, or else another scorer's. */
  bout: LiveBout | undefined;
  isOwn: boolean;
}

export function useRunningBout(view: RingView, bracket: Bracket): RunningBout {
  const {id: ringId, status} = view.ring;
  const storedDraft = useAppSelector(state => state.boutDrafts.byRingId[ringId]);
  const draft = canScore(view) ? storedDraft : undefined;
  const ownBout = useMemo(
    () => (draft && isStillToFinish(bracket, draft.pairing) ? sumDraftPoints(draft) : undefined),
    [bracket, draft],
  );
  useReportBout(ringId, ownBout);
  const reportedBout = useReportedBout(ringId, bracket);
  return {
    draft,
    bout: status === 'open' ? (ownBout ?? reportedBout) : undefined,
    isOwn: ownBout !== undefined,
  };
}
