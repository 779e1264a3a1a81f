import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  player: {flex: 1, justifyContent: 'center', backgroundColor: colors.surface},
  playerMessage: {alignItems: 'center', gap: spacing.md, padding: spacing.lg},
  playlist: {flex: 1},
  list: {padding: spacing.lg},
  listHeader: {paddingBottom: spacing.sm},
});
