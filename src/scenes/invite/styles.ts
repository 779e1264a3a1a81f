import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  joinCode: {alignItems: 'center', gap: spacing.md},
  hint: {maxWidth: 260},
  qrFrame: {padding: spacing.lg, borderRadius: radii.sheet, backgroundColor: colors.text},
  characters: {alignSelf: 'stretch', flexDirection: 'row', gap: spacing.sm},
  character: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
