import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

const PLAN_ICON_SIZE = 44;

export const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  profileTexts: {flex: 1},
  plan: {paddingVertical: spacing.md},
  planIcon: {
    width: PLAN_ICON_SIZE,
    height: PLAN_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
  },
});
