import {boutDraftSet, boutDraftsSlice} from './boutDrafts';
import {signedOut} from './session';

const DRAFT = {
  pairing: {roundNo: 1, isThirdPlace: false, redId: 'red', blueId: 'blue'},
  awards: [{competitorId: 'red', points: 2}],
};

function reduceDrafts(action) {
  const state = boutDraftsSlice.reducer(undefined, boutDraftSet({ringId: 'ring', draft: DRAFT}));
  return boutDraftsSlice.reducer(state, action).byRingId;
}

test('a start without a session keeps the points of a practice bout', () => {
  expect(reduceDrafts(signedOut({userId: undefined}))).toEqual({ring: DRAFT});
});

test('a sign-out clears the points', () => {
  expect(reduceDrafts(signedOut({userId: 'user'}))).toEqual({});
});
