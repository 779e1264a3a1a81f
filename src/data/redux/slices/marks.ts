import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schemas} from 'data/api/types';
import {isSessionEnd} from './session';

/** States that a competitor is an own or a linked athlete. */
export interface AthleteMark {
  ringId: string;
  competitorId: string;
  athleteId: string;
  isOwner: boolean;
}

export interface MarkAction {
  type: 'markAthlete';
  competitorId: string;
  /** Null removes the user's mark from the competitor. */
  athleteId: string | null;
}

export interface MarksState {
  confirmed: AthleteMark[];
  /** The rings that the last roster response covered. It omits older rings. */
  rosterRingIds: string[];
}

const initialState: MarksState = {confirmed: [], rosterRingIds: []};

/** Within a ring, the user has one mark per competitor and one per athlete. */
export function applyMarkAction(
  marks: AthleteMark[],
  ringId: string,
  {competitorId, athleteId}: MarkAction,
): AthleteMark[] {
  const isReplaced = (mark: AthleteMark): boolean =>
    mark.ringId === ringId &&
    mark.isOwner &&
    (mark.competitorId === competitorId || mark.athleteId === athleteId);
  const keptMarks = marks.filter(mark => !isReplaced(mark));
  return athleteId === null
    ? keptMarks
    : [...keptMarks, {ringId, competitorId, athleteId, isOwner: true}];
}

export const marksSlice = createSlice({
  name: 'marks',
  initialState,
  reducers: {
    rosterReceived(state, {payload: athletes}: PayloadAction<Schemas['RosterAthlete'][]>) {
      const rosterMarks = athletes.flatMap(({id: athleteId, isOwner, marks}) =>
        marks.map(({ringId, competitorId}) => ({ringId, competitorId, athleteId, isOwner})),
      );
      const rosterRingIds = [...new Set(rosterMarks.map(({ringId}) => ringId))];
      const replacedRingIds = new Set([...state.rosterRingIds, ...rosterRingIds]);
      const athleteIds = new Set(athletes.map(({id}) => id));
      const keptMarks = state.confirmed.filter(
        ({ringId, athleteId}) => athleteIds.has(athleteId) && !replacedRingIds.has(ringId),
      );
      state.confirmed = [...keptMarks, ...rosterMarks];
      state.rosterRingIds = rosterRingIds;
    },
    ringMarksReceived(
      state,
      {payload: {ringId, marks}}: PayloadAction<{ringId: string; marks: Schemas['RingMark'][]}>,
    ) {
      state.confirmed = [
        ...state.confirmed.filter(mark => mark.ringId !== ringId),
        ...marks.map(({badges: _badges, ...mark}) => ({...mark, ringId})),
      ];
    },
    markConfirmed(state, {payload}: PayloadAction<{ringId: string; action: MarkAction}>) {
      state.confirmed = applyMarkAction(state.confirmed, payload.ringId, payload.action);
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionEnd, () => initialState),
});

export const {rosterReceived, ringMarksReceived, markConfirmed} = marksSlice.actions;
