import {StyleSheet} from 'react-native';
import {colors, opacities, sizes} from 'theme';

export const styles = StyleSheet.create({
  target: {minHeight: sizes.target, minWidth: sizes.target, overflow: 'hidden'},
  pressed: {position: 'absolute', inset: 0, backgroundColor: colors.pressed, pointerEvents: 'none'},
  disabled: {opacity: opacities.disabled},
});
