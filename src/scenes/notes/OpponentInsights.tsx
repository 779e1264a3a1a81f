import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/redux/hooks';
import {selectRingMarks} from 'data/redux/markSelectors';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getShortName} from 'i18n/formatRing';
import {formatRecord} from 'scenes/opponents/opponentText';
import {styles} from './styles';
import {useCompetitorInsights} from './useRingOpponents';

interface OpponentInsightsProps {
  view: RingView;
  /** The competitor who is up, or the two in a bout. */
  competitorIds: string[];
}

/** The record against these competitors and the latest note on each, if the user has any. */
export function OpponentInsights({
  view,
  competitorIds,
}: OpponentInsightsProps): ReactElement | null {
  const {id: ringId, format} = view.ring;
  const getInsights = useCompetitorInsights(ringId);
  const marks = useAppSelector(state => selectRingMarks(state, ringId));
  // In a bout, only the record of the athlete who is fighting applies.
  const athleteIds = marks
    .filter(mark => format === 'scored' || competitorIds.includes(mark.competitorId))
    .map(({athleteId}) => athleteId);

  const lines = competitorIds.flatMap((competitorId): {icon: IconName; text: string}[] => {
    const {records, notes, earlierNotes} = getInsights(competitorId);
    const recordTexts = records.flatMap(
      record =>
        (athleteIds.includes(record.athleteId) && formatRecord(record, format === 'bracket')) || [],
    );
    const latestNotes = [...notes, ...earlierNotes].slice(0, 1);
    return [
      ...recordTexts.map(text => ({icon: 'history' as const, text})),
      ...latestNotes.map(({text}) => ({
        icon: 'note-text-outline' as const,
        text: t('opponents.notes.about', {name: getShortName(view, competitorId), text}),
      })),
    ];
  });

  return lines.length === 0 ? null : (
    <Card style={styles.insights}>
      {lines.map(({icon, text}, index) => (
        <Row key={index}>
          <Icon name={icon} size={20} />
          <Text variant="caption" numberOfLines={2} maxScale={1.3} style={styles.fill}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
