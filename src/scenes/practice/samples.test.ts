import {v4 as generateUuid, v5 as deriveUuid} from 'uuid';
import {createNextRingDraft, findCloseBlocker} from '@domain';
import {ScriptedRing} from '../../../test/scriptedRing';
import {createSampleDraft, getSuggestedScores} from './samples';

const TODAY = new Date(2027, 2, 13);

function enterSuggestedScores(ring, round, competitorIds = Object.values(ring.ids)) {
  for (const {id, originId} of ring.state.competitors) {
    if (competitorIds.includes(id)) {
      const judgeScores = getSuggestedScores(originId, round);
      ring.apply({type: 'addEntry', id: generateUuid(), competitorId: id, round, judgeScores});
    }
  }
}

function createScoredSample() {
  const ring = new ScriptedRing(createSampleDraft('forms_traditional', TODAY));
  enterSuggestedScores(ring, 0);
  return ring;
}

test('the suggested scores lead to one run-off, for 1st', () => {
  expect(createScoredSample().state.tiebreaks).toMatchObject([{place: 1, status: 'open'}]);
});

test('the suggested run-off scores let the ring close', () => {
  const ring = createScoredSample();

  enterSuggestedScores(ring, 1, ring.state.tiebreaks[0].competitorIds);

  expect(findCloseBlocker(ring.state)).toBeNull();
});

test('Next event from the forms sample leads to the sparring sample', () => {
  const choice = {eventType: 'point_sparring', withdrawnIds: []};

  const draft = createNextRingDraft(createScoredSample().state, choice, deriveUuid);

  expect(draft).toMatchObject(createSampleDraft('point_sparring', TODAY));
});
