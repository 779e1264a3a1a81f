import type {Refusal} from './refusals.ts';
import type {
  Bout,
  Competitor,
  Conflict,
  NextRing,
  Placement,
  ScoreEntry,
  Standings,
  Tiebreak,
} from './state.ts';

/** One change to a ring, before it is numbered. */
export type RingChange =
  | {type: 'competitor.added'; competitor: Competitor}
  | {type: 'competitor.renamed'; competitorId: string; name: string}
  | {type: 'competitor.moved'; competitorId: string; order: number}
  | {type: 'competitor.withdrawal_changed'; competitorId: string; isWithdrawn: boolean}
  | {type: 'competitor.removed'; competitorId: string}
  | {type: 'entry.added'; entry: ScoreEntry}
  | {type: 'entry.superseded'; entryId: string}
  | {type: 'bout.recorded'; bout: Bout}
  | {type: 'bout.superseded'; boutId: string}
  | {type: 'conflict.opened' | 'conflict.updated' | 'conflict.resolved'; conflict: Conflict}
  | ({type: 'ranking.updated'} & Standings)
  | {type: 'tiebreak.opened'; tiebreak: Tiebreak}
  | {type: 'ring.closed'; closedAt: string; placements: Placement[]}
  | {type: 'ring.continued'; nextRing: NextRing};

export type RingEvent = RingChange & {ringId: string; sequenceNumber: number; commandId: string};

/** What a command handler returns. */
export type Decision = RingChange[] | Refusal;
