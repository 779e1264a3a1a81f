import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

const BADGE_SIZE = 60;
export const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 40;

export const styles = StyleSheet.create({
  fill: {flex: 1},
  stack: {gap: spacing.md},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  segmentContent: {gap: spacing.md, paddingTop: spacing.md},
  headerPill: {paddingRight: spacing.md},

  medal: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },

  badge: {flex: 1, maxWidth: '25%', alignItems: 'center', paddingHorizontal: 2},
  badgeDisc: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.surfaceRaised,
  },
  unearnedDisc: {borderStyle: 'dashed', borderColor: colors.inputBorder},

  eventFilter: {marginHorizontal: -spacing.lg},
  eventFilterContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  seriesCard: {paddingTop: spacing.xs},
  viewToggle: {marginLeft: -spacing.sm, marginRight: -spacing.md},
  plot: {height: PLOT_HEIGHT, marginLeft: AXIS_WIDTH},
  axisLabel: {position: 'absolute', left: -AXIS_WIDTH, height: 20, justifyContent: 'center'},
  columns: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, flexDirection: 'row'},
  months: {flexDirection: 'row', marginLeft: AXIS_WIDTH},
  monthColumn: {flex: 1, alignItems: 'center'},
  month: {width: 44},
  pointDetails: {paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider},

  tournament: {paddingTop: spacing.lg},
  bouts: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  lockedCounts: {flexWrap: 'wrap'},
});
