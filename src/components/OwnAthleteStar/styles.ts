import {StyleSheet} from 'react-native';
import {colors} from 'theme';

export const ownAthleteStyles = StyleSheet.create({
  row: {backgroundColor: colors.accentSurface},
});
