import {DarkTheme, type Theme} from '@react-navigation/native';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {configureFonts, DefaultTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './tokens';
import {fonts} from './typography';

/**
 * Sets every colour that our Paper components read. It does not extend MD3DarkTheme, which Paper's
 * Babel plugin cannot map to a module: importing it bundles the whole library.
 */
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  // Each weight is a family of its own; a weight on top would make Android fall back to its system font.
  fonts: configureFonts({
    config: {fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0},
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.text,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceRaised,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.inputBorder,
    outlineVariant: colors.divider,
    error: colors.accentText,
    inverseSurface: colors.surfaceRaised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accentText,
  },
};

export const paperSettings = {
  icon: ({name, color, size}: {name: string; color?: string; size: number}): ReactElement => (
    <MaterialDesignIcons name={name as MaterialDesignIconsIconName} color={color} size={size} />
  ),
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentText,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
    notification: colors.accent,
  },
  fonts: {
    regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
    medium: {fontFamily: fonts.bold, fontWeight: 'normal'},
    bold: {fontFamily: fonts.bold, fontWeight: 'normal'},
    heavy: {fontFamily: fonts.black, fontWeight: 'normal'},
  },
};
