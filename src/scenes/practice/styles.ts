import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  introduction: {gap: spacing.xs},
  card: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs},
  action: {marginTop: spacing.xs},
});
