import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  rowContent: {paddingRight: spacing.xs},
});
