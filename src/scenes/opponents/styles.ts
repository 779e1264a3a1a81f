import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  notices: {gap: spacing.sm, paddingVertical: spacing.sm},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  suggestions: {gap: spacing.sm},
  suggestion: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
