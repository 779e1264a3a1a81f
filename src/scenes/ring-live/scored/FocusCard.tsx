import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCountedEntries, getTotalForTopThree, type Competitor} from '@domain';
import {Card} from 'components/Card';
import {FittedText} from 'components/FittedText';
import {Pill} from 'components/Pill';
import {SectionLabel} from 'components/Section';
import {Text} from 'components/Text';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatPlace, formatScore, formatScores} from 'i18n/format';
import {formatPosition, getCompetitorName} from 'i18n/formatRing';
import {findNextWaitingId} from './scoreTargets';
import {styles} from './styles';

interface FocusCardProps {
  view: RingView;
  competitor: Competitor;
  onPress: () => void;
}

interface FocusTexts {
  heading: string;
  detail: string;
  total?: string;
  hint?: string;
}

function describeFocus(view: RingView, competitorId: string): FocusTexts {
  const row = view.ranking.find(candidate => candidate.competitorId === competitorId);
  if (row) {
    const judgeScores = getCountedEntries(view.entries).get(competitorId)?.judgeScores ?? [];
    return {
      heading: t('ringLive.scoredPlace', {place: formatPlace(row.place)}),
      detail: formatScores(judgeScores),
      total: formatScore(row.total),
    };
  }
  const nextId = findNextWaitingId(view, competitorId);
  const neededTotal = getTotalForTopThree(view);
  return {
    heading: t('ringLive.upNowPosition', {position: formatPosition(view, competitorId)}),
    detail:
      nextId === undefined
        ? t('ringLive.lastToGo')
        : t('ringLive.next', {name: getCompetitorName(view, nextId)}),
    hint:
      neededTotal === null
        ? undefined
        : t('ringLive.needsTotal', {total: formatScore(neededTotal)}),
  };
}

export function FocusCard({view, competitor, onPress}: FocusCardProps): ReactElement {
  const {heading, detail, total, hint} = describeFocus(view, competitor.id);
  return (
    <Card
      isHighlighted
      label={[heading, competitor.name, total, hint, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.focusCard}>
      <View style={styles.focusTexts}>
        <SectionLabel color="accentText">{heading}</SectionLabel>
        <FittedText text={competitor.name} variant="total" numberOfLines={3} maxScale={1} />
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {total !== undefined && <Text variant="score">{total}</Text>}
      {hint !== undefined && <Pill tone="strong" text={hint} />}
    </Card>
  );
}
