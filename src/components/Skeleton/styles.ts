import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg},
  circle: {width: 32, height: 32, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised},
  lines: {flex: 1, gap: spacing.sm},
  line: {width: '40%', height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised},
  longLine: {width: '70%', height: 12},
});
