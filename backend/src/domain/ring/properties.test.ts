import {BracketsManager} from 'brackets-manager';
import {InMemoryDatabase} from 'brackets-memory-db';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createAction, randomStep} from '../../../test/randomActions.ts';
import {createResolution, RingDriver} from '../../../test/ringDriver.ts';
import {
  applyRingEvent,
  findCloseBlocker,
  getBracket,
  getParticipantIds,
  getRoundCount,
  suggestPair,
} from './index.ts';

const SEED = 20270313;
const MAX_FINISHING_STEP_COUNT = 200;
const randomSteps = fc.array(randomStep, {maxLength: 80, size: 'max'});

function runSteps(eventType, steps) {
  const ring = new RingDriver('ABCDE', {eventType});
  for (const step of steps) {
    ring.tryAction(createAction(ring.state, step, ring.createId()), `scorer-${step.scorerIndex}`);
  }
  return ring;
}

/** Does what a scorer would do about the reason that blocks closing. */
function removeBlocker(ring, blocker) {
  const {competitors, tiebreaks} = ring.state;
  const authorId = ring.createId();
  if (blocker === 'conflict_open') {
    const [conflict] = ring.getOpenConflicts();
    ring.applyAction(createResolution(conflict, conflict.entryIds.at(-1)));
  } else if (blocker === 'nobody_to_place') {
    ring.applyAction({type: 'addCompetitors', competitors: [{id: ring.createId(), name: 'Late'}]});
  } else if (blocker === 'competitors_waiting') {
    ring.enterScore(competitors.find(({status}) => status === 'waiting').id, 9.5);
  } else if (blocker === 'tiebreak_open') {
    const {round, competitorIds} = tiebreaks.find(({status}) => status === 'open');
    ring.enterPick(competitorIds[0], {round, authorId});
  } else {
    const {redId, blueId} = suggestPair(getBracket(ring.state));
    ring.recordBout(`${redId} 5-1 ${blueId}`, {authorId});
  }
}

describe.each(['forms_traditional', 'point_sparring'])(
  'random commands of three scorers in %s',
  eventType => {
    test("a client that applies the events has the engine's state", () => {
      fc.assert(
        fc.property(randomSteps, steps => {
          const ring = runSteps(eventType, steps);
          const receivedEvents = JSON.parse(JSON.stringify(ring.events));
          expect(receivedEvents.reduce(applyRingEvent, runSteps(eventType, []).state)).toEqual(
            ring.state,
          );
        }),
        {seed: SEED, numRuns: 200},
      );
    });

    test('the ring can always be closed, with exactly one 1st and everyone placed once', () => {
      fc.assert(
        fc.property(randomSteps, steps => {
          const ring = runSteps(
            eventType,
            steps.filter(({kind}) => kind !== 'close'),
          );
          for (
            let count = 0;
            count < MAX_FINISHING_STEP_COUNT && findCloseBlocker(ring.state);
            count += 1
          ) {
            removeBlocker(ring, findCloseBlocker(ring.state));
          }
          ring.applyAction({type: 'closeRing'});

          const {placements} = ring.events.at(-1);
          expect(placements.filter(({place}) => place === 1)).toHaveLength(1);
          expect(placements.map(row => row.competitorId).sort()).toEqual(
            getParticipantIds(ring.state).sort(),
          );
        }),
        {seed: SEED, numRuns: 200},
      );
    });
  },
);

describe.each(Array.from({length: 31}, (_, index) => index + 2))(
  'a bracket of %d',
  competitorCount => {
    const names = Array.from({length: competitorCount}, (_, index) => `C${index}`);
    const randomRedWins = fc.array(fc.boolean(), {
      minLength: competitorCount,
      maxLength: competitorCount,
    });
    const runParameters = {seed: SEED + competitorCount, numRuns: 3};

    test('finishes in N − 1 suggested bouts, with the byes in round 1', () => {
      fc.assert(
        fc.property(randomRedWins, redWins => {
          const ring = new RingDriver(names, {eventType: 'point_sparring'});
          for (const isRedWin of redWins.slice(1)) {
            const {redId, blueId} = suggestPair(getBracket(ring.state));
            ring.recordBout(`${redId} ${isRedWin ? '5-1' : '1-5'} ${blueId}`);
          }

          expect(findCloseBlocker(ring.state)).toBeNull();
          const firstRoundBouts = ring.state.bouts.filter(({roundNo}) => roundNo === 1);
          expect(firstRoundBouts).toHaveLength(
            competitorCount - 2 ** (getRoundCount(competitorCount) - 1),
          );
        }),
        runParameters,
      );
    });

    test('agrees with brackets-manager on the order', async () => {
      await fc.assert(
        fc.asyncProperty(randomRedWins, async redWins => {
          const ring = new RingDriver(names, {eventType: 'point_sparring'});
          const manager = new BracketsManager(new InMemoryDatabase());
          const byes = Array(2 ** getRoundCount(competitorCount) - competitorCount).fill(null);
          const stage = await manager.create.stage({
            tournamentId: 0,
            name: 'Sparring',
            type: 'single_elimination',
            seeding: [...names, ...byes],
            settings: {seedOrdering: ['inner_outer']},
          });
          for (const {id} of await manager.storage.select('match')) {
            const {opponent1, opponent2} = await manager.storage.select('match', id);
            if (opponent1 && opponent2) {
              const isRedWin = redWins[ring.state.bouts.length];
              await manager.update.match({
                id,
                [isRedWin ? 'opponent1' : 'opponent2']: {result: 'win'},
              });
              ring.recordBout(
                `${names[opponent1.id]} ${isRedWin ? '5-1' : '1-5'} ${names[opponent2.id]}`,
              );
            }
          }

          // brackets-manager numbers its tiers densely (1, 2, 3, 3, 4), so only the order is compared.
          const standings = await manager.get.finalStandings(stage.id);
          const expectedPlaces = standings.map(({name, rank}) => [
            name,
            1 + standings.filter(other => other.rank < rank).length,
          ]);
          expect(ring.getPlaces()).toEqual(Object.fromEntries(expectedPlaces));
        }),
        runParameters,
      );
    });
  },
);
