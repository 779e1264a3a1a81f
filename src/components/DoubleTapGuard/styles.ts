import {StyleSheet} from 'react-native';

const BLOCKER_SIZE = 56;

export const styles = StyleSheet.create({
  host: {flex: 1, overflow: 'hidden'},
  blocker: {
    position: 'absolute',
    width: BLOCKER_SIZE,
    height: BLOCKER_SIZE,
    margin: -BLOCKER_SIZE / 2,
  },
});
