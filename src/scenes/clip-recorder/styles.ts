import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  overlay: {gap: spacing.md, padding: spacing.lg, pointerEvents: 'none'},
  status: {justifyContent: 'center'},
  timer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  side: {flex: 1, alignItems: 'center'},
  library: {alignItems: 'center', padding: spacing.sm, borderRadius: radii.button},
  shutter: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  recordSymbol: {width: 64, height: 64, borderRadius: radii.pill, backgroundColor: colors.accent},
  stopSymbol: {width: 32, height: 32, borderRadius: spacing.sm, backgroundColor: colors.accent},
});
