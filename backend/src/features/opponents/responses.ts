import {countHeadToHead, createNameKey, type RingState} from '../../domain/index.ts';
import type {ResponseBody, Schemas} from '../../http/api.ts';
import type {AthleteMark} from '../athletes/markStore.ts';
import type {Athlete} from '../athletes/store.ts';
import type {NoteDetails} from '../notes/store.ts';
import type {OpponentHistory, OpponentIndex} from './synchronization.ts';

type SharedResult = Schemas['SharedResult'];

function describeNote({competitorName, originId, ...note}: NoteDetails): Schemas['Note'] {
  return note;
}

function listResults({encounters}: OpponentHistory): SharedResult[] {
  return encounters.map(({result}) => result);
}

function listRecords(athletes: Athlete[], results: SharedResult[]): Schemas['AthleteRecord'][] {
  return athletes
    .map(({id, name}) => ({
      athleteId: id,
      athleteName: name,
      headToHead: countHeadToHead(results.filter(({athleteId}) => athleteId === id)),
    }))
    .filter(({headToHead}) => headToHead.ringCount > 0);
}

/** Returns the function that selects, newest first, the notes on anyone with one of `nameKeys`. */
export function createNoteFilter(
  notes: NoteDetails[],
): (nameKeys: string[], originId?: string) => NoteDetails[] {
  const keyedNotes = notes.map(note => ({note, nameKey: createNameKey(note.competitorName)}));
  return (nameKeys, originId) =>
    keyedNotes
      .filter(({note, nameKey}) => note.originId === originId || nameKeys.includes(nameKey ?? ''))
      .map(({note}) => note);
}

export function describeOpponent(history: OpponentHistory): Schemas['Opponent'] {
  const {id, ownerId, name} = history.opponent;
  const {division, tournament} = history.encounters[0].result.ring;
  const headToHead = countHeadToHead(listResults(history));
  return {id, ownerId, name, rank: division.rankBand, lastSeen: tournament.date, headToHead};
}

export function describeOpponentDetails(
  history: OpponentHistory,
  athletes: Athlete[],
  notes: NoteDetails[],
): ResponseBody<'getOpponent'> {
  const results = listResults(history);
  return {
    opponent: describeOpponent(history),
    records: listRecords(athletes, results),
    results,
    notes: createNoteFilter(notes)(history.opponent.nameKeys).map(describeNote),
  };
}

/** `ownMarks` are the caller's own athletes in the ring, who are never opponents. */
export function describeRingOpponents(
  {ring, competitors}: RingState,
  {athletes, histories}: OpponentIndex,
  ownMarks: AthleteMark[],
  allNotes: NoteDetails[],
): Schemas['RingOpponent'][] {
  const filterNotes = createNoteFilter(allNotes);
  return competitors.flatMap(({id, name, originId}) => {
    const nameKey = createNameKey(name);
    const canBeOpponent = nameKey !== null && ownMarks.every(mark => mark.competitorId !== id);
    const history = canBeOpponent
      ? histories.find(({opponent}) => opponent.nameKeys.includes(nameKey))
      : undefined;
    const nameKeys = history?.opponent.nameKeys ?? (nameKey === null ? [] : [nameKey]);
    // originId carries a note on an unnamed competitor into the group's next event.
    const matchingNotes = filterNotes(nameKeys, originId).map(describeNote);
    const notes = matchingNotes.filter(note => note.ringId === ring.id && note.competitorId === id);
    const earlierNotes = matchingNotes.filter(note => note.ringId !== ring.id);
    if (!history && notes.length === 0 && earlierNotes.length === 0) {
      return [];
    }
    const results = history ? listResults(history) : [];
    const earlierResults = results.filter(result => result.ring.id !== ring.id);
    return {
      competitorId: id,
      opponentId: history?.opponent.id ?? null,
      records: listRecords(athletes, earlierResults),
      notes,
      earlierNotes,
    };
  });
}
