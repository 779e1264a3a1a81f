import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

const LINE_WIDTH = 1.5;
/** The gap between the columns is an elbow and a stem, each this wide. */
const CONNECTOR_WIDTH = 10;
const SIDE_HEIGHT = 44;

export const drawingStyles = StyleSheet.create({
  headings: {flexDirection: 'row', gap: 2 * CONNECTOR_WIDTH, paddingHorizontal: spacing.lg},
  heading: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  reversedHeading: {flexDirection: 'row-reverse', justifyContent: 'space-between'},
  headingText: {flexShrink: 1, textTransform: 'uppercase'},
  headingArrow: {padding: 2, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised},

  branch: {flexDirection: 'row', paddingLeft: spacing.lg, paddingBottom: spacing.sm},
  column: {flex: 1, justifyContent: 'center'},
  source: {paddingVertical: spacing.xs + 2},
  elbow: {
    position: 'absolute',
    right: -CONNECTOR_WIDTH,
    width: CONNECTOR_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderColor: colors.inputBorder,
  },
  upperElbow: {top: '50%', bottom: 0, borderTopWidth: LINE_WIDTH},
  lowerElbow: {top: 0, bottom: '50%', borderBottomWidth: LINE_WIDTH},
  stem: {
    alignSelf: 'center',
    width: CONNECTOR_WIDTH,
    height: LINE_WIDTH,
    marginLeft: CONNECTOR_WIDTH,
    backgroundColor: colors.inputBorder,
  },
  exit: {alignSelf: 'center', width: spacing.lg, height: LINE_WIDTH},
  continuedExit: {backgroundColor: colors.inputBorder},
  onlyBout: {paddingHorizontal: spacing.lg},
  emptyState: {paddingTop: spacing.xl},
  footer: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm},

  card: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  sheetCard: {backgroundColor: colors.background},
  runningCard: {borderColor: colors.success},
  conflictCard: {borderColor: colors.warning},
  suggestedCard: {
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  side: {
    minHeight: SIDE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  secondSide: {borderTopWidth: 1, borderTopColor: colors.divider},
  sideName: {flex: 1},
  stripe: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 5},
  red: {backgroundColor: colors.accent},
  blue: {backgroundColor: colors.blueStripe},
  status: {alignItems: 'center', backgroundColor: colors.surfaceRaised},
});
