import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  code: {textAlign: 'center', letterSpacing: spacing.md},
});
