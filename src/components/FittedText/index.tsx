import {useState, type ReactElement} from 'react';
import {Text, type TextProps} from 'components/Text';
import {getFittingScale, type TextVariant} from 'theme';

/** The width of `children`, in letters. */
const SUFFIX_LENGTH = 2;

interface FittedTextProps extends Omit<TextProps, 'onLayout'> {
  text: string;
  variant: TextVariant;
}

/**
 * Shrinks until the longest word of `text` fits on one line, so that a name wraps only between
 * words. The parent must set the width. `children` is an icon that follows the last word.
 */
export function FittedText({
  text,
  variant,
  maxScale = Infinity,
  children,
  ...props
}: FittedTextProps): ReactElement {
  const [width, setWidth] = useState<number>();
  const wordLengths = text.split(/[\s-]/).map(word => word.length);
  const lastWordLength = (wordLengths.at(-1) ?? 0) + (children ? SUFFIX_LENGTH : 0);
  const wordLength = Math.max(...wordLengths, lastWordLength);
  const fittingScale = width ? getFittingScale(variant, wordLength, width) : Infinity;
  return (
    <Text
      variant={variant}
      maxScale={Math.min(maxScale, fittingScale)}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      {...props}>
      {text}
      {children}
    </Text>
  );
}
