import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  notices: {gap: spacing.md},
  sectionLabel: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
  row: {paddingVertical: spacing.md},
  links: {paddingTop: spacing.lg},
});
