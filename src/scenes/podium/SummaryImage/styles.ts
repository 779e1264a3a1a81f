import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  image: {
    width: 360,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopWidth: 6,
    borderTopColor: colors.accent,
    backgroundColor: colors.background,
  },
  titles: {gap: 2},
  label: {textAlign: 'center', textTransform: 'uppercase', letterSpacing: 1},
  list: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: {minHeight: 30},
  place: {width: 28},
  fill: {flex: 1},
});
