import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  name: {flex: 1, minWidth: 0},
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
  capture: {position: 'absolute', top: 0, left: 0},
  headerPill: {marginRight: spacing.md, marginLeft: spacing.sm},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  listHeader: {gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md},
  listFooter: {gap: spacing.lg},
  listFooterAfterRows: {paddingTop: spacing.lg},
  row: {minHeight: 56, paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
});
