import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {GradientFill} from 'components/GradientFill';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {colors, getMedalColor} from 'theme';
import type {PlacementRow} from '../placements';
import {Medalists} from './Medalists';
import {styles} from './styles';

/** From left to right. */
const STEPS = [
  {place: 2, height: 92, delayMs: 120},
  {place: 1, height: 124, delayMs: 240},
  {place: 3, height: 66, delayMs: 0},
];
const COMPACT_HEIGHT_RATIO = 0.68;
const RISE_DURATION_MS = 500;

interface PodiumStandProps {
  rows: PlacementRow[];
  /** Low steps and no animation, for a sheet or an image. */
  isCompact?: boolean;
  maxTextScale?: number;
}

type PodiumColumnProps = Required<PodiumStandProps> & {step: (typeof STEPS)[number]};

function PodiumColumn({step, rows, isCompact, maxTextScale}: PodiumColumnProps): ReactElement {
  const {place, delayMs} = step;
  const height = isCompact ? step.height * COMPACT_HEIGHT_RATIO : step.height;
  const medalColor = getMedalColor(place) ?? 'text';

  // With the system's reduced motion setting, Reanimated skips the delay and the timing.
  const progress = useSharedValue(isCompact ? 1 : 0);
  useEffect(() => {
    const rise = withTiming(1, {duration: RISE_DURATION_MS, easing: Easing.out(Easing.cubic)});
    progress.set(withDelay(delayMs, rise));
  }, [delayMs, progress]);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * height}],
  }));

  return (
    <Animated.View style={[styles.column, riseStyle]}>
      {place === 1 && <Icon name="crown" color="gold" size={28} />}
      <Medalists
        rows={rows}
        medalColor={medalColor}
        avatarSize={isCompact || rows.length > 1 ? 44 : 56}
        maxTextScale={maxTextScale}
      />
      <View aria-hidden style={[styles.step, {height}]}>
        <GradientFill startColor="surfaceRaised" end={{x: 0, y: 1}} />
        <View style={[styles.stepEdge, {borderTopColor: colors[medalColor]}]} />
        <Text variant={isCompact ? 'total' : 'score'} color={medalColor} maxScale={1}>
          {place}
        </Text>
      </View>
    </Animated.View>
  );
}

/** Places 1 to 3 of `rows`. A place that nobody holds has no step. */
export function PodiumStand({
  rows,
  isCompact = false,
  maxTextScale = 1.15,
}: PodiumStandProps): ReactElement {
  return (
    <View style={styles.stand}>
      {STEPS.map(step => {
        const stepRows = rows.filter(({place}) => place === step.place);
        return (
          stepRows.length > 0 && (
            <PodiumColumn
              key={step.place}
              step={step}
              rows={stepRows}
              isCompact={isCompact}
              maxTextScale={maxTextScale}
            />
          )
        );
      })}
    </View>
  );
}
