import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  progressTrack: {height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised},
  progressFill: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent},
});
