import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  list: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  card: {marginBottom: spacing.sm},
  refusedCard: {borderColor: colors.accentBorder},
});
