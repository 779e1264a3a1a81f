import type {Division} from '../divisions.ts';
import {getRingFormat, type EventType, type RingFormat} from '../eventTypes.ts';
import {isValidName, normalizeName} from '../names.ts';
import type {CommandContext, NewCompetitor} from './commands.ts';
import {checkNewCompetitors, createCompetitor} from './competitorCommands.ts';
import {createRefusal, type Refusal} from './refusals.ts';
import {computeStandings} from './standings.ts';
import type {JudgeCount, RingState, Tournament} from './state.ts';

export interface RingDraft {
  id: string;
  tournament: Tournament;
  label: string;
  eventType: EventType;
  format?: RingFormat;
  division: Division;
  judgeCount: JudgeCount;
  competitors: NewCompetitor[];
  firstRingId?: string;
  isPractice?: boolean;
}

export interface NextEventChoice {
  eventType: EventType;
  format?: RingFormat;
  /** Ids, in the source ring, of those who sit out. */
  withdrawnIds: string[];
}

/** UUID version 5. Passed in because the domain imports no package. */
export type DeriveId = (name: string, namespace: string) => string;

export function createRingState(
  draft: RingDraft,
  {authorId, issuedAt}: Omit<CommandContext, 'commandId'>,
): RingState | Refusal {
  const {id, tournament, label, eventType, division, judgeCount} = draft;
  if (![tournament.name, label, division.ageBand, division.rankBand].every(isValidName)) {
    return createRefusal('invalid_name');
  }
  const refusal = checkNewCompetitors([], draft.competitors);
  if (refusal) {
    return refusal;
  }
  const state: RingState = {
    ring: {
      id,
      tournamentId: tournament.id,
      tournament: {...tournament, name: normalizeName(tournament.name)},
      firstRingId: draft.firstRingId ?? id,
      nextRings: [],
      label: normalizeName(label),
      eventType,
      format: getRingFormat(eventType, draft.format),
      division: {
        gender: division.gender,
        ageBand: normalizeName(division.ageBand),
        rankBand: normalizeName(division.rankBand),
      },
      judgeCount,
      joinCode: null,
      status: 'open',
      isPractice: draft.isPractice ?? false,
      createdBy: authorId,
      createdAt: issuedAt,
      closedAt: null,
    },
    sequenceNumber: 0,
    competitors: draft.competitors.map(createCompetitor),
    entries: [],
    bouts: [],
    conflicts: [],
    ranking: [],
    tiebreaks: [],
  };
  return {...state, ...computeStandings(state)};
}

/** Every id is derived, so scorers who choose the same event independently describe one ring. */
export function createNextRingDraft(
  {ring, competitors}: RingState,
  choice: NextEventChoice,
  deriveId: DeriveId,
): RingDraft {
  const {firstRingId, tournament, label, division, judgeCount, isPractice} = ring;
  const id = deriveId(choice.eventType, firstRingId);
  return {
    id,
    firstRingId,
    tournament,
    label,
    division,
    judgeCount,
    isPractice,
    eventType: choice.eventType,
    format: choice.format,
    competitors: competitors.map(competitor => ({
      id: deriveId(competitor.originId, id),
      originId: competitor.originId,
      name: competitor.name,
      isWithdrawn: choice.withdrawnIds.includes(competitor.id),
    })),
  };
}
