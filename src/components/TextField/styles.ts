import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.text},
  invalidBox: {borderColor: colors.accentText},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {minHeight: 120, maxHeight: 200, textAlignVertical: 'top'},
});
