import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  notice: {padding: spacing.sm},
});
