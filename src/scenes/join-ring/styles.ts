import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 96,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  target: {flex: 1, marginHorizontal: '20%', marginVertical: spacing.md},
  corners: {position: 'absolute', width: '100%', height: '100%'},
  scanHint: {padding: spacing.sm, backgroundColor: colors.scrim},
  code: {textAlign: 'center'},
  enteredCode: {letterSpacing: spacing.sm},
});
