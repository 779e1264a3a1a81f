import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'theme';

export const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.button},
  filled: {width: sizes.button, minHeight: sizes.button, backgroundColor: colors.surfaceRaised},
});
