import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

export const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  segment: {flex: 1, padding: 3, borderRadius: radii.field},
  thumb: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.field - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedThumb: {backgroundColor: colors.surfaceRaised, borderColor: colors.inputBorder},
});
