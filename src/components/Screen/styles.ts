import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  footerBorder: {borderTopWidth: 1, borderTopColor: colors.divider},
});
