import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

export const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.surfaceRaised,
  },
});
