import {StyleSheet} from 'react-native';
import {radii} from 'theme';

export const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
