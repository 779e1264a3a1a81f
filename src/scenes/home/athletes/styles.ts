import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  grid: {flexWrap: 'wrap'},
  // Two tiles fit side by side from a 360 pt screen up.
  tile: {
    flexGrow: 1,
    flexBasis: 156,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  competingTile: {borderColor: colors.accentBorder, backgroundColor: colors.accentSurface},
  texts: {flex: 1},
});
