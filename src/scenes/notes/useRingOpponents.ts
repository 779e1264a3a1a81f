import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useRef} from 'react';
import {useListRingOpponentsQuery, type Note} from 'data/api/opponents';
import type {Schemas} from 'data/api/types';
import {useAppSelector} from 'data/redux/hooks';
import {selectPendingRingCommands, selectPlanStatus} from 'data/redux/selectors';
import type {QueuedCommand} from 'data/redux/slices/queue';

export interface RingNote {
  id: string;
  text: string;
  isPending?: boolean;
}

export interface CompetitorInsights {
  opponentId: string | null;
  records: Schemas['AthleteRecord'][];
  /** Of this ring, newest first, with the pending commands applied. */
  notes: RingNote[];
  earlierNotes: Note[];
}

/** Skips a free user, a practice ring, and a ring that is only on this phone. */
function useRingOpponentsQuery(ringId: string): {
  competitors: Schemas['RingOpponent'][];
  refetch?: () => unknown;
} {
  const canFetch = useAppSelector(
    state => selectPlanStatus(state) !== 'free' && ringId in state.rings.confirmed,
  );
  const {currentData: competitors = [], refetch} = useListRingOpponentsQuery(
    canFetch ? ringId : skipToken,
  );
  return {competitors, refetch: canFetch ? refetch : undefined};
}

/** The server matches opponents by name, and sends no signal when a name changes. */
export function useRingOpponentRefresh(ringId: string): void {
  const {refetch} = useRingOpponentsQuery(ringId);
  const names = useAppSelector(state =>
    state.rings.confirmed[ringId]?.competitors.map(({name}) => name).join(),
  );
  const fetchedNames = useRef(names);
  useEffect(() => {
    if (fetchedNames.current !== undefined && fetchedNames.current !== names) {
      refetch?.();
    }
    fetchedNames.current = names;
  }, [names, refetch]);
}

function applyNoteCommands(
  notes: RingNote[],
  commands: QueuedCommand[],
  competitorId: string,
): RingNote[] {
  return commands.reduce((current, {action}) => {
    if (!('noteId' in action) || action.competitorId !== competitorId) {
      return current;
    }
    const otherNotes = current.filter(({id}) => id !== action.noteId);
    return action.type === 'saveNote'
      ? [{id: action.noteId, text: action.text, isPending: true}, ...otherNotes]
      : otherNotes;
  }, notes);
}

/** Returns a function that gives what the user has saved about a competitor of the ring. */
export function useCompetitorInsights(
  ringId: string,
): (competitorId: string) => CompetitorInsights {
  const {competitors} = useRingOpponentsQuery(ringId);
  const commands = useAppSelector(state => selectPendingRingCommands(state, ringId));
  return competitorId => {
    const {
      opponentId = null,
      records = [],
      notes = [],
      earlierNotes = [],
    } = competitors.find(competitor => competitor.competitorId === competitorId) ?? {};
    return {
      opponentId,
      records,
      earlierNotes,
      notes: applyNoteCommands(notes, commands, competitorId),
    };
  };
}
