import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

/** Lets the last row scroll clear of a toast. */
const LIST_END_PADDING = 72;

export const styles = StyleSheet.create({
  fill: {flex: 1},
  chipBar: {height: sizes.target, marginBottom: spacing.sm},
  chips: {paddingLeft: spacing.lg, paddingRight: spacing.sm},
  chip: {paddingRight: spacing.sm},
  list: {paddingHorizontal: spacing.lg, paddingBottom: LIST_END_PADDING},
  listHeader: {gap: spacing.md, paddingBottom: spacing.sm},
  listHeading: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
  emptyRanking: {gap: 0},
  focusCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  focusTexts: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
  row: {
    minHeight: 58,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The pills move below the name when it would get less than its basis.
  rowBody: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs},
  rowTexts: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
  savedNotice: {
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  conflictScores: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -spacing.xs,
    gap: 2,
  },
  conflictScore: {paddingHorizontal: 6, borderRadius: spacing.sm, overflow: 'hidden'},
  differingScore: {backgroundColor: colors.warningSurface, textDecorationLine: 'underline'},
});
