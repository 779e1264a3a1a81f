import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {styles} from './styles';

const BLOCK_DURATION_MS = 350;

interface Position {
  left: number;
  top: number;
}

const BlockRepeatedTapContext = createContext<() => void>(() => undefined);

/** Returns the function to call when other controls have replaced those under the last touch. */
export function useBlockRepeatedTap(): () => void {
  return use(BlockRepeatedTapContext);
}

/**
 * Keeps the second tap of a double tap from pressing a control that the first tap revealed, as
 * "Start bout" replaces "Pick the next pair". Only the area around the first tap is blocked, so
 * fast input elsewhere is not lost.
 */
export function DoubleTapGuard({children}: {children: ReactNode}): ReactElement {
  const lastTouchPosition = useRef<Position | null>(null);
  const [blockedPosition, setBlockedPosition] = useState<Position | null>(null);
  const blockRepeatedTap = useCallback(() => setBlockedPosition(lastTouchPosition.current), []);

  useEffect(() => {
    if (!blockedPosition) {
      return undefined;
    }
    const timer = setTimeout(() => setBlockedPosition(null), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [blockedPosition]);

  /** Returns false, so that the touched control still becomes the responder. */
  function recordTouch({nativeEvent}: GestureResponderEvent): boolean {
    lastTouchPosition.current = {left: nativeEvent.pageX, top: nativeEvent.pageY};
    return false;
  }

  return (
    <BlockRepeatedTapContext value={blockRepeatedTap}>
      <View style={styles.host} onStartShouldSetResponderCapture={recordTouch}>
        {children}
        {blockedPosition && <View collapsable={false} style={[styles.blocker, blockedPosition]} />}
      </View>
    </BlockRepeatedTapContext>
  );
}
