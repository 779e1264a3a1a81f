import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

const PLAN_ICON_SIZE = 44;

export const styles = StyleSheet.create({
  tallRow: {paddingVertical: spacing.md},
  planIcon: {
    width: PLAN_ICON_SIZE,
    height: PLAN_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
  },
  switch: {pointerEvents: 'none'},
});
