import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  events: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  event: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  selectedEvent: {backgroundColor: colors.accent},
  eventText: {flexShrink: 1},
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: {flex: 1, minWidth: 0},
});
