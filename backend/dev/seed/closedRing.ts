import {randomUUID} from 'node:crypto';
import {
  fromTenths,
  getRingFormat,
  getTargetPoints,
  type EventType,
  type RingAction,
  type ScoreNotation,
  type Tournament,
} from '../../src/domain/index.ts';
import type {Athlete} from '../../src/features/athletes/store.ts';
import {executeSeedCommand, type SeedContext} from './context.ts';
import type {SeedAthlete} from './seasonData.ts';

const JUDGE_COUNT = 3;
const BRACKET_SIZE = 4;

interface ClosedRingOptions {
  athlete: Athlete;
  seedAthlete: SeedAthlete;
  tournament: Tournament;
  /** Rotates the opponents, so that each tournament has another finishing order. */
  tournamentIndex: number;
  eventType: EventType;
  place: number;
}

/** Each total is two steps of the notation below the one before it, so no tiebreak is needed. */
function createEntryActions(finisherIds: string[], notation: ScoreNotation): RingAction[] {
  return finisherIds.map((competitorId, index) => {
    const stepCount = 25 - 2 * index;
    const judgeScores = Array.from({length: JUDGE_COUNT}, (_, judgeIndex) => {
      const digit = Math.floor((stepCount + judgeIndex) / JUDGE_COUNT);
      return notation === 'digit' ? digit : fromTenths(90 + digit);
    });
    return {type: 'addEntry', id: randomUUID(), competitorId, round: 0, judgeScores};
  });
}

/** Two semifinals and the final of four competitors. */
function createBoutActions(finisherIds: string[], eventType: EventType): RingAction[] {
  const [firstId = '', secondId = '', thirdId = '', fourthId = ''] = finisherIds;
  const redPoints = getTargetPoints(eventType);
  return [
    {roundNo: 1, redId: firstId, blueId: fourthId, bluePoints: redPoints - 3},
    {roundNo: 1, redId: secondId, blueId: thirdId, bluePoints: redPoints - 2},
    {roundNo: 2, redId: firstId, blueId: secondId, bluePoints: redPoints - 1},
  ].map(bout => ({type: 'recordBout', id: randomUUID(), redPoints, ...bout}));
}

/** The athlete's owner scores and closes a ring in which the athlete finishes in `place`. */
export async function seedClosedRing(
  context: SeedContext,
  {athlete, seedAthlete, tournament, tournamentIndex, eventType, place}: ClosedRingOptions,
): Promise<void> {
  const {opponentNames, ringLabel, division, notation} = seedAthlete;
  const isBracket = getRingFormat(eventType) === 'bracket';
  const rotation = tournamentIndex % opponentNames.length;
  const finishers = [...opponentNames.slice(rotation), ...opponentNames.slice(0, rotation)]
    .slice(0, isBracket ? BRACKET_SIZE - 1 : undefined)
    .map(name => ({id: randomUUID(), name}));
  const competitorId = randomUUID();
  finishers.splice(place - 1, 0, {id: competitorId, name: athlete.name});

  const ringId = randomUUID();
  const userId = athlete.ownerId;
  await context.services.ringCreation.createRing(userId, {
    id: ringId,
    tournament,
    label: ringLabel,
    eventType,
    division,
    judgeCount: JUDGE_COUNT,
    competitors: [...finishers].sort((left, right) => left.name.localeCompare(right.name)),
  });
  await context.services.marks.setAthleteMark({
    ringId,
    competitorId,
    userId,
    athleteId: athlete.id,
  });
  const finisherIds = finishers.map(({id}) => id);
  const actions = isBracket
    ? createBoutActions(finisherIds, eventType)
    : createEntryActions(finisherIds, notation);
  for (const action of actions) {
    await executeSeedCommand(context, ringId, userId, action);
  }
  await executeSeedCommand(context, ringId, userId, {type: 'closeRing'});
}
