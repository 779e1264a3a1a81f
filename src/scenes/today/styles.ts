import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  banners: {gap: spacing.sm},
  tournament: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  ring: {paddingBottom: spacing.sm},
});
