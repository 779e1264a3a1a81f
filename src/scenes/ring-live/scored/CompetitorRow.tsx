import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {getListItemStyle} from 'components/List';
import {OwnAthleteStar} from 'components/OwnAthleteStar';
import {ownAthleteStyles} from 'components/OwnAthleteStar/styles';
import {PendingPill} from 'components/PendingPill';
import {Pill} from 'components/Pill';
import {PlaceBadge} from 'components/PlaceBadge';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {formatPlace, formatScore} from 'i18n/format';
import {useIsCramped} from 'theme';
import type {CompetitorItem} from './listItems';
import {styles} from './styles';
import {useRankSlide} from './useRankSlide';

type CompetitorRowProps = CompetitorItem & {
  isOwnAthlete: boolean;
  onPress: (competitorId: string) => void;
};

function describeRow({
  name,
  place,
  total,
  statusText,
  tiebreakText,
  isProvisional,
  isTied,
  isPending,
  isOwnAthlete,
}: Omit<CompetitorRowProps, 'onPress'>): string {
  return [
    place !== undefined && formatPlace(place),
    name,
    total === undefined ? statusText : formatScore(total),
    tiebreakText,
    isTied && t('ringLive.tied'),
    isProvisional && t('ringLive.check'),
    isPending && t('rings.pending'),
    isOwnAthlete && t('athletes.marks.yourAthlete'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const CompetitorRow = memo(function CompetitorRow({
  onPress,
  ...item
}: CompetitorRowProps): ReactElement {
  const slide = useRankSlide(item.id, item.rankIndex);
  const isCramped = useIsCramped();
  const name = (
    <Text variant="bodyStrong">
      {item.name}
      {item.isOwnAthlete && <OwnAthleteStar />}
    </Text>
  );
  return (
    <Animated.View
      onLayout={slide.onLayout}
      style={[
        getListItemStyle(item.isFirst, item.isLast),
        item.isOwnAthlete && ownAthleteStyles.row,
        slide.style,
      ]}>
      <Touchable label={describeRow(item)} onPress={() => onPress(item.id)} style={styles.row}>
        {isCramped && name}
        <Row>
          {item.place !== undefined && <PlaceBadge place={item.place} />}
          <View style={styles.rowBody}>
            <View style={styles.rowTexts}>
              {!isCramped && name}
              {item.scoresText !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {item.scoresText}
                </Text>
              )}
              {item.tiebreakText ? (
                <Text variant="captionStrong" color="gold">
                  {item.tiebreakText}
                </Text>
              ) : null}
            </View>
            {item.isProvisional && <Pill tone="warning" icon="alert" text={t('ringLive.check')} />}
            {item.isTied && !item.isProvisional && (
              <Pill tone="strong" icon="scale-balance" text={t('ringLive.tied')} />
            )}
            {item.isPending && <PendingPill />}
          </View>
          {item.total === undefined ? (
            <Text variant="caption" color="textSecondary">
              {item.statusText}
            </Text>
          ) : (
            <Text variant="total">{formatScore(item.total)}</Text>
          )}
        </Row>
      </Touchable>
    </Animated.View>
  );
});
