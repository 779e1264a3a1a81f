import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  switch: {pointerEvents: 'none'},
});
