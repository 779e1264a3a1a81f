import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

/** The size of two digits in the `points` text variant. A smaller area scales them down. */
export const NUMERAL_WIDTH = 156;
export const NUMERAL_HEIGHT = 149;

const MAX_KEY_HEIGHT = 64;

export const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.md},
  connection: {paddingRight: spacing.md},
  panels: {flexGrow: 1},
  panel: {flex: 1, padding: spacing.sm, borderRadius: radii.sheet, overflow: 'hidden'},
  // Room for two lines of a name keeps the two numerals level.
  heading: {minHeight: 80, alignItems: 'center', paddingTop: spacing.xs},
  sideLabel: {textTransform: 'uppercase', letterSpacing: 1},
  numeralArea: {flexGrow: 3, minHeight: 72, alignItems: 'center', justifyContent: 'center'},
  numeral: {position: 'absolute', width: NUMERAL_WIDTH},
  keys: {flexGrow: 1, maxHeight: 2 * MAX_KEY_HEIGHT + spacing.sm, gap: spacing.sm},
  keyRow: {flexGrow: 1, minHeight: sizes.target},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.sideKey,
  },
});
