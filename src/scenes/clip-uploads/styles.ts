import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {gap: spacing.sm, padding: spacing.md},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.field,
  },
  status: {gap: spacing.xs},
});
