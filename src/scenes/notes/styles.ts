import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  noteWithoutButton: {paddingRight: spacing.lg},
  insights: {paddingVertical: spacing.md},
});
