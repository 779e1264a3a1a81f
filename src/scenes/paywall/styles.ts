import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: {paddingTop: 0, paddingBottom: spacing.xs},
  reason: {paddingVertical: spacing.md},
  features: {gap: spacing.md, paddingBottom: spacing.sm},
  featureText: {flex: 1},
  illustration: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  plans: {marginTop: 'auto'},
  plan: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selectedPlan: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
  planHeading: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  skeletonLine: {
    width: '50%',
    height: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  skeletonPrice: {width: '70%', height: spacing.xxl, marginVertical: spacing.xs},
});
