import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {FittedText} from 'components/FittedText';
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
import {useIsCompactLayout} from 'theme';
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

type DetailsProps = Pick<
  CompetitorItem,
  'scoresText' | 'tiebreakText' | 'isProvisional' | 'isTied' | 'isPending'
> & {name?: string; isOwnAthlete: boolean};

function Name({name, isOwnAthlete}: {name: string; isOwnAthlete: boolean}): ReactElement {
  return (
    <FittedText text={name} variant="bodyStrong">
      {isOwnAthlete && <OwnAthleteStar />}
    </FittedText>
  );
}

/** Memoized apart from its row, because a new leader changes only the place of every other row. */
const Details = memo(function Details({
  name,
  isOwnAthlete,
  scoresText,
  tiebreakText,
  isProvisional,
  isTied,
  isPending,
}: DetailsProps): ReactElement {
  return (
    <View style={styles.rowBody}>
      <View style={styles.rowTexts}>
        {name !== undefined && <Name name={name} isOwnAthlete={isOwnAthlete} />}
        {scoresText !== undefined && (
          <Text variant="caption" color="textSecondary">
            {scoresText}
          </Text>
        )}
        {tiebreakText ? (
          <Text variant="captionStrong" color="gold">
            {tiebreakText}
          </Text>
        ) : null}
      </View>
      {isProvisional && <Pill tone="warning" icon="alert" text={t('ringLive.check')} />}
      {isTied && !isProvisional && (
        <Pill tone="strong" icon="scale-balance" text={t('ringLive.tied')} />
      )}
      {isPending && <PendingPill />}
    </View>
  );
});

export const CompetitorRow = memo(function CompetitorRow({
  onPress,
  ...item
}: CompetitorRowProps): ReactElement {
  const {id, name, place, total, isOwnAthlete} = item;
  const slide = useRankSlide(id, item.rankIndex);
  const isCompactLayout = useIsCompactLayout();
  return (
    <Animated.View
      onLayout={slide.onLayout}
      style={[
        getListItemStyle(item.isFirst, item.isLast),
        isOwnAthlete && ownAthleteStyles.row,
        slide.style,
      ]}>
      <Touchable label={describeRow(item)} onPress={() => onPress(id)} style={styles.row}>
        {isCompactLayout && <Name name={name} isOwnAthlete={isOwnAthlete} />}
        <Row>
          {place !== undefined && <PlaceBadge place={place} />}
          <Details
            name={isCompactLayout ? undefined : name}
            isOwnAthlete={isOwnAthlete}
            scoresText={item.scoresText}
            tiebreakText={item.tiebreakText}
            isProvisional={item.isProvisional}
            isTied={item.isTied}
            isPending={item.isPending}
          />
          {total === undefined ? (
            <Text variant="caption" color="textSecondary">
              {item.statusText}
            </Text>
          ) : (
            <Text variant="total">{formatScore(total)}</Text>
          )}
        </Row>
      </Touchable>
    </Animated.View>
  );
});
