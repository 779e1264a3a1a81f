import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {BoutResult, RingState} from '@domain';
import {ownAthleteStyles} from 'components/OwnAthleteStar/styles';
import {Text} from 'components/Text';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {t} from 'i18n';
import {formatSideResult} from './bracketText';
import type {LiveBout} from './bracketTree';
import {CompetitorName} from './CompetitorName';
import {drawingStyles as styles} from './drawingStyles';
import {SIDES, type Side} from './runningBout';

/** Below this window width, half of it is too narrow for "Competitor" beside two digits. */
const COMPACT_WINDOW_WIDTH = 360;

const TEXT_STYLES = {
  regular: {name: 'bodyStrong', beatenName: 'body', result: 'title', maxScale: 1.15},
  compact: {name: 'captionStrong', beatenName: 'caption', result: 'bodyStrong', maxScale: 1},
} as const;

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
  const {width} = useWindowDimensions();
  const textStyle = TEXT_STYLES[isShort && width < COMPACT_WINDOW_WIDTH ? 'compact' : 'regular'];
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
            variant={isBeaten ? textStyle.beatenName : textStyle.name}
            color={color}
            maxScale={isShort ? textStyle.maxScale : 1.4}
            numberOfLines={isShort ? 2 : undefined}
          />
        ) : (
          <Text variant={textStyle.beatenName} color="textSecondary" maxScale={textStyle.maxScale}>
            {t('bracket.undecidedSlot')}
          </Text>
        )}
      </View>
      {side ? (
        <Text variant={textStyle.result} color={color} maxScale={1}>
          {result}
        </Text>
      ) : (
        <Text variant="label" color="textSecondary" maxScale={1}>
          {t('bracket.bye')}
        </Text>
      )}
    </View>
  );
}

interface BoutSidesProps {
  view: RingState;
  /** A finished bout, or a running one, which has no winner yet. */
  bout: BoutResult | LiveBout;
  isShort?: boolean;
}

export function BoutSides({view, bout, isShort}: BoutSidesProps): ReactElement {
  const isFinished = 'winnerId' in bout;
  return (
    <>
      {SIDES.map(side => {
        const competitorId = bout[`${side}Id`];
        return (
          <BoutSide
            key={side}
            view={view}
            side={side}
            competitorId={competitorId}
            result={
              isFinished ? formatSideResult(bout, competitorId) : String(bout[`${side}Points`])
            }
            isBeaten={isFinished && competitorId !== bout.winnerId}
            isShort={isShort}
          />
        );
      })}
    </>
  );
}
