import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {gap: spacing.md},
  dateButton: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  judgeCount: {minHeight: sizes.button},
  band: {flex: 1, gap: spacing.sm},
  select: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalidSelect: {borderColor: colors.accentText},
  count: {minWidth: 40},
});
