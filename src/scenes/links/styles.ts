import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  card: {gap: spacing.md},
  row: {paddingRight: spacing.xs},
});
