import type {ReactElement} from 'react';
import {getActiveResults, type Competitor, type RingState} from '@domain';
import {Banner} from 'components/Banner';
import {t} from 'i18n';
import {formatScores} from 'i18n/format';
import {formatShortName} from 'i18n/formatName';
import {getSuggestedScores} from './samples';

/** Returns undefined in a real ring, and for a competitor whom the user added. */
export function describeSuggestedScores(
  {ring, competitors}: RingState,
  {competitorId, round}: {competitorId: string; round: number},
): string | undefined {
  const competitor = competitors.find(({id}) => id === competitorId);
  const scores = ring.isPractice && competitor && getSuggestedScores(competitor.originId, round);
  return scores ? t('practice.hints.scores', {scores: formatScores(scores)}) : undefined;
}

interface PracticeScoreHintProps {
  state: RingState;
  competitor: Competitor;
}

export function PracticeScoreHint({
  state,
  competitor,
}: PracticeScoreHintProps): ReactElement | null {
  const title = describeSuggestedScores(state, {competitorId: competitor.id, round: 0});
  if (title === undefined || competitor.status !== 'waiting') {
    return null;
  }
  const name = formatShortName(competitor.name, state.competitors);
  return (
    <Banner
      tone="gold"
      icon="lightbulb-on-outline"
      title={title}
      message={t('practice.hints.scoresMessage', {name})}
    />
  );
}

/** Shown until the first bout of a practice bracket is finished. */
export function PracticeBracketHint({state}: {state: RingState}): ReactElement | null {
  const {ring, bouts} = state;
  if (!ring.isPractice || ring.format !== 'bracket' || getActiveResults(bouts).length > 0) {
    return null;
  }
  return <Banner tone="gold" icon="lightbulb-on-outline" title={t('practice.hints.bout')} />;
}
