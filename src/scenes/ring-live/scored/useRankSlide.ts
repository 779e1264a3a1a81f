import {useLayoutEffect, useRef} from 'react';
import type {LayoutChangeEvent, ViewStyle} from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from 'theme';

interface RankSlide {
  style: AnimatedStyle<ViewStyle>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Slides a row from its previous rank. FlashList positions and recycles its cells itself, so layout
 * transitions would also fire while scrolling. Reanimated skips the slide under reduced motion.
 */
export function useRankSlide(competitorId: string, rankIndex: number | undefined): RankSlide {
  const offset = useSharedValue(0);
  const rowHeight = useRef(0);
  const previous = useRef({competitorId, rankIndex});

  useLayoutEffect(() => {
    const previousIndex =
      previous.current.competitorId === competitorId ? previous.current.rankIndex : undefined;
    previous.current = {competitorId, rankIndex};
    if (previousIndex !== undefined && rankIndex !== undefined && previousIndex !== rankIndex) {
      const startOffset = (previousIndex - rankIndex) * rowHeight.current;
      offset.set(
        withSequence(
          withTiming(startOffset, {duration: 0}),
          withTiming(0, {duration: MOTION_DURATION_MS}),
        ),
      );
    }
  }, [competitorId, rankIndex, offset]);

  return {
    style: useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]})),
    onLayout: event => (rowHeight.current = event.nativeEvent.layout.height),
  };
}
