import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  hint: {paddingBottom: spacing.md},
  row: {gap: 0},
  number: {minWidth: 20},
  name: {flex: 1},
  editableName: {paddingRight: 0},
  scroller: {flexGrow: 0, flexShrink: 1},
  form: {gap: spacing.md},
});
