import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  group: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  divider: {height: 1, backgroundColor: colors.divider},
  item: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstItem: {borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastItem: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
