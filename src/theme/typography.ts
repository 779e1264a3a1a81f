import {createContext, use} from 'react';
import {useWindowDimensions, type TextStyle} from 'react-native';

/** PostScript names, which are also the names of the font files. */
export const fonts = {
  regular: 'Nunito-SemiBold',
  bold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const LARGE_TEXT_SCALE = 1.3;

interface TextVariantStyle {
  font: keyof typeof fonts;
  size: number;
  /** The limit of the in-app and system text scales combined. Large numerals need to grow less. */
  maxScale: number;
}

const TEXT_VARIANTS = {
  label: {font: 'bold', size: 13, maxScale: 1.6},
  caption: {font: 'regular', size: 14, maxScale: 2},
  captionStrong: {font: 'bold', size: 14, maxScale: 1.6},
  body: {font: 'regular', size: 16, maxScale: 2},
  bodyStrong: {font: 'bold', size: 16, maxScale: 2},
  title: {font: 'bold', size: 20, maxScale: 1.5},
  total: {font: 'black', size: 26, maxScale: 1.3},
  heading: {font: 'black', size: 30, maxScale: 1.3},
  score: {font: 'black', size: 40, maxScale: 1},
  points: {font: 'black', size: 124, maxScale: 1},
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TextScaleContext = createContext(1);

export interface Typography {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

export function useTypography(variant: TextVariant, scaleLimit = Infinity): Typography {
  const {font, size, maxScale} = TEXT_VARIANTS[variant];
  const limit = Math.min(maxScale, scaleLimit);
  const scale = Math.min(use(TextScaleContext), limit);
  const fontSize = Math.round(size * scale);
  return {
    style: {
      fontFamily: fonts[font],
      fontSize,
      lineHeight: Math.round(fontSize * (font === 'black' ? 1.2 : 1.35)),
    },
    maxFontSizeMultiplier: limit / scale,
  };
}

/** The mean width of a letter in the font, with a margin for wide letters. */
const LETTER_WIDTH_EM = 0.6;
const MIN_FONT_SIZE = 11;

/** The largest text scale at which a word of `wordLength` letters fits in `width` points. */
export function getFittingScale(variant: TextVariant, wordLength: number, width: number): number {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(width / (wordLength * LETTER_WIDTH_EM)));
  return fontSize / TEXT_VARIANTS[variant].size;
}

const MIN_UNSCALED_ROW_WIDTH = 290;

/** True when the text is so large for the screen that a name needs a line of its own. */
export function useIsCompactLayout(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / (fontScale * use(TextScaleContext)) < MIN_UNSCALED_ROW_WIDTH;
}
