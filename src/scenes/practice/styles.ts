import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  introduction: {gap: spacing.xs},
  cardTexts: {flex: 1, gap: spacing.xs},
});
