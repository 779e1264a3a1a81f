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
 * Slides a row from its previous rank. A layout transition would also fire when the list's header
 * or another row changes height. Reanimated skips the slide under reduced motion.
 */
export function useRankSlide(rankIndex: number | undefined): RankSlide {
  const offset = useSharedValue(0);
  const rowHeight = useRef(0);
  const renderedIndex = useRef(rankIndex);

  useLayoutEffect(() => {
    const previousIndex = renderedIndex.current;
    renderedIndex.current = rankIndex;
    if (previousIndex !== undefined && rankIndex !== undefined && previousIndex !== rankIndex) {
      const startOffset = (previousIndex - rankIndex) * rowHeight.current;
      offset.set(
        withSequence(
          withTiming(startOffset, {duration: 0}),
          withTiming(0, {duration: MOTION_DURATION_MS}),
        ),
      );
    }
  }, [rankIndex, offset]);

  return {
    style: useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]})),
    onLayout: event => (rowHeight.current = event.nativeEvent.layout.height),
  };
}
