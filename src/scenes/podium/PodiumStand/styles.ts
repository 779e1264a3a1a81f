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
  medalist: {alignSelf: 'stretch', alignItems: 'center', paddingBottom: spacing.sm},
  name: {alignSelf: 'stretch', marginTop: spacing.xs},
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
