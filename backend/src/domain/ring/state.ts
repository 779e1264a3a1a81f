import type {Division} from '../divisions.ts';
import type {EventType, RingFormat} from '../eventTypes.ts';

export type Role = 'scorer' | 'watcher';
export type JudgeCount = 3 | 5;

export interface Tournament {
  id: string;
  name: string;
  /** A calendar date, YYYY-MM-DD, with no time zone. */
  date: string;
}

export interface NextRing {
  id: string;
  eventType: EventType;
}

export interface Ring {
  id: string;
  tournamentId: string;
  tournament: Tournament;
  /** The first ring of this group of competitors. Next events derive their ids from it. */
  firstRingId: string;
  nextRings: NextRing[];
  label: string;
  eventType: EventType;
  format: RingFormat;
  division: Division;
  judgeCount: JudgeCount;
  /** Null for a viewer who may not know it, and before the ring reaches the server. */
  joinCode: string | null;
  status: 'open' | 'closed';
  isPractice: boolean;
  createdBy: string;
  createdAt: string;
  closedAt: string | null;
}

export type CompetitorStatus = 'waiting' | 'performed' | 'tiebreak' | 'done' | 'withdrawn';

export interface Competitor {
  id: string;
  /** This person's id in the ring where they were first added; equal across a group's events. */
  originId: string;
  name: string;
  /** Zero-based index in the performance order. */
  order: number;
  status: CompetitorStatus;
}

/** The fields that entries and bouts share. Neither is ever deleted, only superseded. */
export interface AuthoredResult {
  id: string;
  authorId: string;
  /** The lowest value counts while results conflict. An edit inherits its predecessor's value. */
  precedence: number;
  createdAt: string;
  superseded: boolean;
}

export interface ScoreEntry extends AuthoredResult {
  competitorId: string;
  /** 0 is the main round; 1 and above are tiebreak rounds. */
  round: number;
  /** The sorted ids of the tied group that a tiebreak entry was made for. Empty in round 0. */
  groupIds: string[];
  /** True for a judges' pick of `competitorId`, which has no `judgeScores`. */
  isPick: boolean;
  judgeScores: number[];
  version: number;
}

export type BoutDecision = 'points' | 'disqualification' | 'withdrawal' | 'winner_only';

/** Who fights whom, and in which round. */
export interface Pairing {
  roundNo: number;
  isThirdPlace: boolean;
  redId: string;
  blueId: string;
}

export interface BoutResult extends Pairing {
  redPoints: number;
  bluePoints: number;
  winnerId: string;
  decision: BoutDecision;
}

export interface Bout extends AuthoredResult, BoutResult {}

/** Results that cannot all be true. */
export interface Disagreement {
  kind: 'score' | 'pick' | 'bout';
  competitorId: string;
  round: number;
  groupIds: string[];
  /** Entry ids, or bout ids when `kind` is `bout`, in order of precedence. */
  entryIds: string[];
}

export interface Conflict extends Disagreement {
  id: string;
  status: 'open' | 'resolved';
  /** Null when edits or retractions resolved the conflict. */
  resolvedBy: string | null;
  resolvedValue: {entryId: string} | null;
}

export interface Placement {
  competitorId: string;
  place: number;
  /** The main-round total, or the points scored in all bouts of a bracket. */
  total: number;
}

export interface RankingRow extends Placement {
  isProvisional: boolean;
}

/** One round of a run-off for one tied group. */
export interface Tiebreak {
  round: number;
  /** The best place at stake. */
  place: number;
  /** Sorted, as in `ScoreEntry.groupIds`. */
  competitorIds: string[];
  status: 'open' | 'finished';
  pickedId: string | null;
  totals: {competitorId: string; total: number}[];
}

export interface Standings {
  ranking: RankingRow[];
  tiebreaks: Tiebreak[];
}

export interface RingState extends Standings {
  ring: Ring;
  sequenceNumber: number;
  /** Sorted by `order`. */
  competitors: Competitor[];
  entries: ScoreEntry[];
  bouts: Bout[];
  conflicts: Conflict[];
}
