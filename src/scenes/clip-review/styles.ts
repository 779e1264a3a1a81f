import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {gap: spacing.md},
  player: {
    flex: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
