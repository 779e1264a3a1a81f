import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  text: {flexShrink: 1},
});
