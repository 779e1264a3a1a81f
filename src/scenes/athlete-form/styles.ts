import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  select: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalidSelect: {borderColor: colors.accentText},
});
