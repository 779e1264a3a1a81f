import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  row: {paddingHorizontal: spacing.md, paddingVertical: spacing.md},
  playingRow: {backgroundColor: colors.accentSurface},
  playingOverlay: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim},
  usage: {paddingTop: spacing.lg},
  thumbnail: {
    width: 96,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.scrim,
  },
  track: {height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.divider},
  trackFill: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.accentText},
});
