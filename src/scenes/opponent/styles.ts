import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  figures: {justifyContent: 'space-around', flexWrap: 'wrap'},
  figure: {alignItems: 'center'},
});
