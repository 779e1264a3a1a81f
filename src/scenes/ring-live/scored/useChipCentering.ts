import {useCallback, useEffect, useEffectEvent, useRef, type RefObject} from 'react';
import {useWindowDimensions, type ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {spacing} from 'theme';

interface ChipCentering {
  scrollViewRef: RefObject<ScrollView | null>;
  storeWidth: (chipId: string, width: number) => void;
  /** Centers in the next frame, when the chips that changed the content size have reported their widths. */
  scheduleCentering: () => void;
}

/** Keeps the focused chip in the middle of a horizontal ScrollView that spans the window. */
export function useChipCentering(chipIds: string[], focusedId: string | undefined): ChipCentering {
  const scrollViewRef = useRef<ScrollView>(null);
  const widths = useRef(new Map<string, number>());
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const focusedIndex = focusedId === undefined ? -1 : chipIds.indexOf(focusedId);

  function centerFocusedChip(): void {
    const chipWidths = chipIds.slice(0, focusedIndex + 1).map(id => widths.current.get(id) ?? 0);
    const focusedWidth = chipWidths.pop();
    if (focusedWidth !== undefined) {
      const left = chipWidths.reduce<number>((sum, width) => sum + width, spacing.lg);
      scrollViewRef.current?.scrollTo({
        x: Math.max(left + (focusedWidth - windowWidth) / 2, 0),
        animated: !isMotionReduced,
      });
    }
  }

  const onFocusChange = useEffectEvent(centerFocusedChip);
  useEffect(() => onFocusChange(), [focusedIndex]);

  return {
    scrollViewRef,
    storeWidth: useCallback((chipId, width) => void widths.current.set(chipId, width), []),
    scheduleCentering: () => void requestAnimationFrame(centerFocusedChip),
  };
}
