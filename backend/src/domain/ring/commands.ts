import type {EventType} from '../eventTypes.ts';
import type {BoutDecision} from './state.ts';

export interface NewCompetitor {
  id: string;
  name: string;
  originId?: string;
  isWithdrawn?: boolean;
}

export interface AddEntryAction {
  type: 'addEntry';
  id: string;
  competitorId: string;
  round: number;
  judgeScores: number[];
  /** Defaults to the group in which the competitor is tied in `round`. */
  groupIds?: string[];
}

export interface AddPickAction extends Omit<AddEntryAction, 'type' | 'judgeScores'> {
  type: 'addPick';
}

export interface RecordBoutAction {
  type: 'recordBout';
  id: string;
  roundNo: number;
  redId: string;
  blueId: string;
  redPoints: number;
  bluePoints: number;
  /** Defaults to `points`. Every other decision needs `winnerId`. */
  decision?: BoutDecision;
  winnerId?: string;
  isThirdPlace?: boolean;
  /** The author's bout to correct. Defaults to their bout of the same pair and round. */
  replacedBoutId?: string;
  /** The later bouts whose retraction the scorer confirmed; see `findDependentBouts`. */
  retractedBoutIds?: string[];
}

export interface ResolveConflictAction {
  type: 'resolveConflict';
  competitorId: string;
  round: number;
  /** The entries or bouts that the scorer saw. */
  entryIds: string[];
  /** One of `entryIds`, or the id of a new entry when `judgeScores` is given. */
  chosenId: string;
  judgeScores?: number[];
}

export interface ExpectedPlacement {
  competitorId: string;
  place: number;
  total?: number;
}

/** What a scorer asks for. */
export type RingAction =
  | {type: 'addCompetitors'; competitors: NewCompetitor[]}
  | {type: 'renameCompetitor'; competitorId: string; name: string}
  | {type: 'moveCompetitor'; competitorId: string; order: number}
  | {type: 'setWithdrawal'; competitorId: string; isWithdrawn: boolean}
  | {type: 'removeCompetitor'; competitorId: string}
  | AddEntryAction
  | AddPickAction
  | {type: 'retractEntry'; entryId: string}
  | RecordBoutAction
  | {type: 'retractBout'; boutId: string}
  | ResolveConflictAction
  | {type: 'closeRing'; expectedPlacements?: ExpectedPlacement[]}
  | {type: 'linkNextRing'; nextRingId: string; eventType: EventType};

/** The caller supplies these, so that the engine reads no clock and generates no id. */
export interface CommandContext {
  commandId: string;
  authorId: string;
  issuedAt: string;
}

export type RingCommand<Action extends RingAction = RingAction> = Action & CommandContext;
