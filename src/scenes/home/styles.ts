import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  primaryAction: {borderColor: colors.accent, backgroundColor: colors.accent},
  introduction: {alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm},
  progressTrack: {height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised},
  progressFill: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent},
});
