import {describe, expect, it} from 'vitest';
import {RingDriver} from '../../test/ringDriver.ts';
import {getAthleteResult} from './athleteResults.ts';
import {buildProgressSeries} from './progress.ts';
import type {RingDraft} from './ring/index.ts';

const AUTUMN = {id: 'autumn', name: 'Autumn Open', date: '2026-10-03'};

function getResult(ring: RingDriver, competitorId = 'A') {
  ring.applyAction({type: 'closeRing'});
  return getAthleteResult(ring.state, competitorId)!;
}

function createScoredResult(
  scores: number[],
  opponentScores: number[],
  fields?: Partial<RingDraft>,
) {
  const ring = new RingDriver('AB', fields);
  ring.enterScores({A: scores, B: opponentScores});
  return getResult(ring);
}

describe('getAthleteResult', () => {
  it('returns null while the ring is open', () => {
    const ring = new RingDriver('A');
    ring.enterScores({A: [9.5, 9.5, 9.5]});
    expect(getAthleteResult(ring.state, 'A')).toBeNull();
  });

  it('compares the average per judge with that of the ring', () => {
    expect(createScoredResult([9.5, 9.6, 9.7], [9.2, 9.2, 9.2]).score).toMatchObject({
      averageScore: 9.6,
      differenceFromRingAverage: 0.2,
    });
  });

  it('leaves a withdrawn competitor out of the field and the ring average', () => {
    const ring = new RingDriver('AB');
    ring.enterScores({A: [9.5, 9.5, 9.5], B: [9.1, 9.1, 9.1]});
    ring.setWithdrawal('B');
    expect(getResult(ring)).toMatchObject({fieldSize: 1, score: {differenceFromRingAverage: 0}});
  });

  it.each([
    [[9, 9, 9], [7, 8, 6], 'digit'],
    [[9, 9, 9], [9.4, 9.5, 9.1], 'nine_point'],
    [[8.9, 10, 9.2], [9.4, 9.5, 9.1], 'nine_point'],
    [[7, 8, 7], [9.4, 9.5, 9.1], 'digit'],
  ])('reads %j against %j as %s', (scores, opponentScores, notation) => {
    expect(createScoredResult(scores, opponentScores).score?.notation).toBe(notation);
  });

  it("lists bouts from the athlete's side", () => {
    const ring = new RingDriver('ABCD', {eventType: 'point_sparring'});
    ring.recordBouts('B 2-5 A', 'C 5-1 D', 'A 3-4 C');
    expect(getResult(ring).bouts).toMatchObject([
      {opponentName: 'B', points: 5, opponentPoints: 2, isWin: true, isFinal: false},
      {opponentName: 'C', points: 3, opponentPoints: 4, isWin: false, isFinal: true},
    ]);
  });
});

describe('buildProgressSeries', () => {
  const forms = createScoredResult([9.6, 9.6, 9.6], [9.2, 9.2, 9.2]);
  const weapons = createScoredResult([9.2, 9.2, 9.2], [9.4, 9.4, 9.4], {
    eventType: 'weapons_xtreme',
  });

  it('averages the events of one tournament and keeps the place of each', () => {
    const events = [
      {place: 1, fieldSize: 2},
      {place: 2, fieldSize: 2},
    ];
    expect(buildProgressSeries([forms, weapons])).toMatchObject([
      {points: [{averageScore: 9.4, differenceFromRingAverage: 0.05, events}]},
    ]);
  });

  it('filters by event', () => {
    expect(buildProgressSeries([forms, weapons], 'weapons_xtreme')).toMatchObject([
      {points: [{averageScore: 9.2}]},
    ]);
  });

  it('never joins 9.x and 0–9 results in one series', () => {
    const digits = createScoredResult([7, 8, 6], [5, 5, 5], {tournament: AUTUMN});
    expect(buildProgressSeries([forms, digits])).toMatchObject([
      {notation: 'digit', points: [{averageScore: 7}]},
      {notation: 'nine_point', points: [{averageScore: 9.6}]},
    ]);
  });

  it('omits brackets', () => {
    const ring = new RingDriver('AB', {eventType: 'point_sparring'});
    ring.recordBout('A 5-2 B');
    expect(buildProgressSeries([getResult(ring)])).toEqual([]);
  });
});
