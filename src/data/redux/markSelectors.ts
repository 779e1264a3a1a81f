import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from './reducer';
import {selectPendingCommands} from './selectors';
import {applyMarkAction, type AthleteMark} from './slices/marks';

/** The confirmed marks with the pending commands applied. */
export const selectMarks = createSelector(
  [(state: RootState) => state.marks.confirmed, selectPendingCommands],
  (confirmed, commands): AthleteMark[] =>
    commands.reduce(
      (marks, {ringId, action}) =>
        action.type === 'markAthlete' ? applyMarkAction(marks, ringId, action) : marks,
      confirmed,
    ),
  // With nothing pending the result is the first input, which the development check would report.
  {devModeChecks: {identityFunctionCheck: 'never'}},
);

export const selectRingMarks = createSelector(
  [selectMarks, (_state: RootState, ringId: string) => ringId],
  (marks, ringId): AthleteMark[] => marks.filter(mark => mark.ringId === ringId),
);

/** The competitors of the ring who are own or linked athletes. */
export const selectMarkedCompetitorIds = createSelector([selectRingMarks], (marks): string[] =>
  marks.map(({competitorId}) => competitorId),
);
