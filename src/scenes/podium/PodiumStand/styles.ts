import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  stand: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  column: {flex: 1, maxWidth: '44%', alignItems: 'center'},
  medalists: {alignSelf: 'stretch', gap: spacing.xs, paddingBottom: spacing.sm},
  avatars: {flexDirection: 'row', justifyContent: 'center', gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
    overflow: 'hidden',
  },
  stepEdge: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: 3,
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
  },
});
