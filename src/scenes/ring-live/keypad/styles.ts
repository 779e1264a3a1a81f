import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 1},
  content: {gap: spacing.md},
  compactGap: {gap: spacing.xs},
  titles: {flex: 1},
  field: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  activeField: {borderColor: colors.text, backgroundColor: colors.background},
  invalidField: {borderColor: colors.accentText, backgroundColor: colors.accentSurface},
  keys: {gap: spacing.sm},
  keyRow: {flexDirection: 'row', gap: spacing.sm},
  key: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  compactKey: {height: sizes.target},
  filledKey: {backgroundColor: colors.surfaceRaised},
});
