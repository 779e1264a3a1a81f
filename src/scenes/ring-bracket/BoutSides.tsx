import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BoutResult, RingState} from '@domain';
import {ownAthleteStyles} from 'components/OwnAthleteStar/styles';
import {Text} from 'components/Text';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {t} from 'i18n';
import {formatSideResult} from './bracketText';
import {CompetitorName} from './CompetitorName';
import {drawingStyles as styles} from './drawingStyles';
import {SIDES, type Side} from './runningBout';

interface BoutSideProps {
  view: RingState;
  /** Undefined for a bye. */
  side?: Side;
  /** Undefined while the bout before is open. */
  competitorId: string | undefined;
  result?: string;
  isBeaten?: boolean;
  isShort?: boolean;
}

export function BoutSide({
  view,
  side,
  competitorId,
  result,
  isBeaten,
  isShort,
}: BoutSideProps): ReactElement {
  const isOwnAthlete = useMarkedCompetitorIds(view.ring.id).some(id => id === competitorId);
  const color = isBeaten ? 'textSecondary' : 'text';
  return (
    <View
      style={[
        styles.side,
        side === 'blue' && styles.secondSide,
        isOwnAthlete && ownAthleteStyles.row,
      ]}>
      {side && <View style={[styles.stripe, styles[side]]} />}
      <View style={styles.sideName}>
        {competitorId ? (
          <CompetitorName
            view={view}
            competitorId={competitorId}
            isShort={isShort}
            variant={isBeaten ? 'body' : 'bodyStrong'}
            color={color}
            maxScale={isShort ? 1.15 : 1.4}
            numberOfLines={isShort ? 2 : undefined}
          />
        ) : (
          <Text color="textSecondary" maxScale={1.15}>
            {t('bracket.undecidedSlot')}
          </Text>
        )}
      </View>
      {side ? (
        <Text variant="title" color={color} maxScale={1.15}>
          {result}
        </Text>
      ) : (
        <Text variant="captionStrong" color="textSecondary" maxScale={1.15}>
          {t('bracket.bye')}
        </Text>
      )}
    </View>
  );
}

interface BoutSidesProps {
  view: RingState;
  bout: BoutResult;
  isShort?: boolean;
}

/** The two rows of a finished bout. */
export function BoutSides({view, bout, isShort}: BoutSidesProps): ReactElement {
  return (
    <>
      {SIDES.map(side => (
        <BoutSide
          key={side}
          view={view}
          side={side}
          competitorId={bout[`${side}Id`]}
          result={formatSideResult(bout, bout[`${side}Id`])}
          isBeaten={bout[`${side}Id`] !== bout.winnerId}
          isShort={isShort}
        />
      ))}
    </>
  );
}
