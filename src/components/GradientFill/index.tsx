import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors, type ColorName} from 'theme';

interface GradientFillProps {
  startColor: ColorName;
  /** Without it, `startColor` fades to transparent. */
  endColor?: ColorName;
  /** The gradient runs from the top left corner to this point, in fractions of the parent's size. */
  end: {x: number; y: number};
}

/** Fills its parent, behind the siblings that follow it. */
export const GradientFill = memo(function GradientFill({
  startColor,
  endColor,
  end,
}: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={end.x} y2={end.y}>
            <Stop offset="0" stopColor={colors[startColor]} />
            <Stop
              offset="1"
              stopColor={colors[endColor ?? startColor]}
              stopOpacity={endColor ? 1 : 0}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
