import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  tabBar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
  },
  titles: {flex: 1},
});
