import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  banners: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  conflictCard: {backgroundColor: colors.background},
  conflictAuthor: {flex: 1},
  watchingNote: {justifyContent: 'center'},
  watchingText: {flexShrink: 1},
});
