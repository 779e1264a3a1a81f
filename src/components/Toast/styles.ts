import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

/** A toast never covers a screen's main action. */
export const FOOTER_CLEARANCE = sizes.button + 2 * spacing.md;

export const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  action: {minHeight: sizes.target},
});
