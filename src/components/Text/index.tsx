import {memo, type ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {colors, useTypography, type ColorName, type TextVariant} from 'theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Limits text scaling further, for text in a shape that cannot grow. */
  maxScale?: number;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  ...props
}: TextProps): ReactElement {
  const typography = useTypography(variant, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
      style={[typography.style, {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
});
