import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  host: {flex: 1},
  overlay: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim, overflow: 'hidden'},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  top: {paddingHorizontal: spacing.lg},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  subtitle: {marginBottom: spacing.xs},
  body: {flexGrow: 0, flexShrink: 1},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
