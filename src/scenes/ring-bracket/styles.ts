import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  name: {alignSelf: 'stretch'},
  header: {gap: spacing.md, paddingHorizontal: spacing.lg},
  nowCard: {minHeight: 80, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md},

  sideLabel: {textTransform: 'uppercase', letterSpacing: 1},
  sideButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedSideButton: {borderColor: colors.text},
  sideTag: {paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill},
  candidates: {flexGrow: 0, flexShrink: 1, borderRadius: radii.card},
  candidate: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs},
  candidateName: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  // Takes the width of the Withdraw button, so that the side tags line up.
  withdrawSpacer: {width: sizes.target},
  rounds: {flexGrow: 0, flexShrink: 0},

  stepper: {
    minHeight: sizes.button + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  stepperValue: {minWidth: sizes.target},

  rankingContent: {paddingBottom: spacing.lg},
  rankingItem: {paddingHorizontal: spacing.lg},
  rankingHeading: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
  rankingRow: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
