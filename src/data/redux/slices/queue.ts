import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {NextEventChoice, RingAction, RingDraft, Role} from '@domain';
import type {NoteAction} from 'data/api/opponents';
import type {MarkAction} from './marks';
import {eventsApplied, ringResynchronized, snapshotReceived} from './rings';
import {signedOut} from './session';

export type ScorerAction = Exclude<RingAction, {type: 'linkNextRing'}>;

/** Stored on the phone: a change to this shape needs a migration in persistence.ts. */
export type QueuedAction =
  | ScorerAction
  | MarkAction
  | NoteAction
  | {type: 'createRing'; draft: RingDraft}
  | {type: 'startNextEvent'; choice: NextEventChoice; nextRingId: string}
  | {type: 'setRole'; role: Role};

/** Marks and notes belong to the user. They change nothing in the ring's state. */
export function isPrivateAction(action: QueuedAction): action is MarkAction | NoteAction {
  return action.type === 'markAthlete' || 'noteId' in action;
}

export interface QueuedCommand {
  /** Sent as the idempotency key. */
  id: string;
  userId: string;
  ringId: string;
  action: QueuedAction;
  issuedAt: string;
  /** Kept so that a refused command can be shown even when its ring is gone. */
  ringLabel: string;
  /** The names of the competitors that the action mentions, by id. */
  competitorNames: Record<string, string>;
  /** The server's problem code, while the command waits for the user to retry or discard it. */
  refusalCode: string | null;
}

export interface QueueState {
  /** The commands of every account that has used this phone, oldest first. */
  commands: QueuedCommand[];
}

const initialState: QueueState = {commands: []};

function removeCommands(state: QueueState, commandIds: string[]): void {
  if (state.commands.some(({id}) => commandIds.includes(id))) {
    state.commands = state.commands.filter(({id}) => !commandIds.includes(id));
  }
}

function setRefusalCode(state: QueueState, commandId: string, refusalCode: string | null): void {
  const command = state.commands.find(({id}) => id === commandId);
  if (command) {
    command.refusalCode = refusalCode;
  }
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    commandQueued(state, {payload}: PayloadAction<QueuedCommand>) {
      state.commands.push(payload);
    },
    commandAccepted: (state, {payload: id}: PayloadAction<string>) => removeCommands(state, [id]),
    commandRefused: (state, {payload}: PayloadAction<{id: string; code: string}>) =>
      setRefusalCode(state, payload.id, payload.code),
    commandRetried: (state, {payload: id}: PayloadAction<string>) =>
      setRefusalCode(state, id, null),
    commandsDiscarded: (state, {payload: ids}: PayloadAction<string[]>) =>
      removeCommands(state, ids),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (state, {payload}) => {
        state.commands = state.commands.filter(({userId}) => userId !== payload.userId);
      })
      // One action both confirms a command and dequeues it, so a screen never shows it twice or not at all.
      .addMatcher(
        isAnyOf(eventsApplied, snapshotReceived, ringResynchronized),
        (state, {payload}) => {
          // A next event also creates a ring, which only its own response delivers.
          const nextEventIds = state.commands
            .filter(({action}) => action.type === 'startNextEvent')
            .map(({id}) => id);
          removeCommands(
            state,
            payload.appliedCommandIds.filter(id => !nextEventIds.includes(id)),
          );
        },
      ),
});

export const {commandQueued, commandAccepted, commandRefused, commandRetried, commandsDiscarded} =
  queueSlice.actions;
