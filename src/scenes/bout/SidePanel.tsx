import {useState, type ReactElement} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import {MAX_BOUT_POINTS} from '@domain';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {PointAward} from 'data/redux/slices/boutDrafts';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getCompetitorName, getShortName} from 'i18n/formatRing';
import {CompetitorName} from 'scenes/ring-bracket/CompetitorName';
import type {Side} from 'scenes/ring-bracket/runningBout';
import {colors} from 'theme';
import {NUMERAL_HEIGHT, NUMERAL_WIDTH, styles} from './styles';

/** A longer name does not fit on two lines of a small phone's panel. */
const MAX_FULL_NAME_LENGTH = 22;

function Numeral({points, label}: {points: number; label: string}): ReactElement {
  const [area, setArea] = useState<LayoutRectangle>();
  const scale = area ? Math.min(1, area.width / NUMERAL_WIDTH, area.height / NUMERAL_HEIGHT) : 1;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-live="polite"
      onLayout={event => setArea(event.nativeEvent.layout)}
      style={styles.numeralArea}>
      <Text variant="points" align="center" style={[styles.numeral, {transform: [{scale}]}]}>
        {points}
      </Text>
    </View>
  );
}

interface SidePanelProps {
  view: RingView;
  side: Side;
  competitorId: string;
  points: number;
  onAward?: (award: PointAward) => void;
}

export function SidePanel({
  view,
  side,
  competitorId,
  points,
  onAward,
}: SidePanelProps): ReactElement {
  const name = getShortName(view, competitorId);
  const renderKey = (step: number): ReactElement => (
    <Touchable
      label={t('bracket.bout.awardLabel', {points: step, name})}
      disabled={points + step > MAX_BOUT_POINTS}
      onPress={() => onAward?.({competitorId, points: step})}
      style={styles.key}>
      <Text variant="total" maxScale={1}>
        {t('bracket.bout.award', {points: step})}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.panel, {backgroundColor: colors[`${side}Side`]}]}>
      <View style={styles.heading}>
        <Text variant="label" maxScale={1.15} style={styles.sideLabel}>
          {t(`bracket.sides.${side}`)}
        </Text>
        <CompetitorName
          view={view}
          competitorId={competitorId}
          isShort={getCompetitorName(view, competitorId).length > MAX_FULL_NAME_LENGTH}
          variant="title"
          align="center"
          maxScale={1}
          numberOfLines={2}
        />
      </View>
      <Numeral points={points} label={t('bracket.bout.pointsLabel', {name, count: points})} />
      {onAward && (
        <View style={styles.keys}>
          <Row align="stretch" style={styles.keyRow}>
            {renderKey(1)}
          </Row>
          <Row gap="sm" align="stretch" style={styles.keyRow}>
            {renderKey(2)}
            {renderKey(3)}
          </Row>
        </View>
      )}
    </View>
  );
}
