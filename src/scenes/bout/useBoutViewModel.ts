import {useMemo} from 'react';
import {getActiveResults, getBracket, overlapInRound} from '@domain';
import type {BoutDraft} from 'data/redux/slices/boutDrafts';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatBoutResult} from 'scenes/ring-bracket/bracketText';
import type {LiveBout} from 'scenes/ring-bracket/bracketTree';
import {useRunningBout} from 'scenes/ring-bracket/useRunningBout';

interface BoutViewModel {
  draft: BoutDraft | undefined;
  watchedBout: LiveBout | undefined;
  /** Tells the scorer that someone else has finished the bout of `draft`. */
  recordedNotice: string | undefined;
  idleMessage: string;
}

export function useBoutViewModel(view: RingView): BoutViewModel {
  const bracket = useMemo(() => getBracket(view), [view]);
  const {draft, bout} = useRunningBout(view, bracket);
  const results = getActiveResults(view.bouts);
  const recordedBout = draft && results.find(result => overlapInRound(result, draft.pairing));
  const lastBout = results.at(-1);
  return {
    draft,
    watchedBout: bout,
    recordedNotice:
      recordedBout &&
      t('bracket.bout.alreadyRecorded', {result: formatBoutResult(view, recordedBout)}),
    idleMessage: lastBout
      ? t('bracket.bout.lastResult', {result: formatBoutResult(view, lastBout)})
      : t('bracket.bout.idleMessage'),
  };
}
