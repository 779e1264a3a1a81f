import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  primary: {backgroundColor: colors.accent},
  secondary: {backgroundColor: colors.surfaceRaised},
  inverse: {backgroundColor: colors.text},
  text: {minHeight: sizes.target},
  flexible: {flex: 1},
  label: {flexShrink: 1},
});
