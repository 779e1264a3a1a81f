import {ScriptedRing} from '../../../../test/scriptedRing';
import {practiceRingsChanged} from './practice';
import {eventsApplied, ringRemoved, ringResynchronized, snapshotReceived} from './rings';
import {MAX_SCORE_DRAFT_COUNT, scoreDraftChanged, scoreDraftsSlice} from './scoreDrafts';
import {signedOut} from './session';

function createDraftAction(ringId, targetKey = 'target') {
  return scoreDraftChanged({ringId, targetKey, texts: ['9.5', '', ''], activeIndex: 1});
}

function reduceDrafts(...actions) {
  return actions.reduce(scoreDraftsSlice.reducer, scoreDraftsSlice.getInitialState()).drafts;
}

function createClosedSnapshot() {
  const ring = new ScriptedRing({names: ['Ava']});
  ring.enterScore('Ava', [9, 9, 9]);
  ring.apply({type: 'closeRing'});
  return ring.snapshot;
}

test.each([
  ['a closing event', view => eventsApplied({view, appliedCommandIds: []})],
  ['a closed snapshot', snapshotReceived],
  ['a closed snapshot from the socket', ringResynchronized],
  ['a closed practice ring', view => practiceRingsChanged({[view.ring.id]: view})],
  ['a removed ring', view => ringRemoved(view.ring.id)],
])('%s clears only the drafts of that ring', (_description, createAction) => {
  const snapshot = createClosedSnapshot();

  const drafts = reduceDrafts(
    createDraftAction(snapshot.ring.id),
    createDraftAction('other-ring'),
    createAction(snapshot),
  );

  expect(drafts).toMatchObject([{ringId: 'other-ring'}]);
});

test('a snapshot of an open ring keeps its drafts', () => {
  const ring = new ScriptedRing();

  expect(reduceDrafts(createDraftAction(ring.id), snapshotReceived(ring.snapshot))).toHaveLength(1);
});

test('signing out clears the drafts', () => {
  expect(reduceDrafts(createDraftAction('ring'), signedOut({userId: 'user'}))).toEqual([]);
});

test('a start without a session keeps the drafts', () => {
  expect(reduceDrafts(createDraftAction('ring'), signedOut({userId: undefined}))).toHaveLength(1);
});

test('past MAX_SCORE_DRAFT_COUNT, the least recently changed draft is evicted', () => {
  const targetKeys = Array.from(
    {length: MAX_SCORE_DRAFT_COUNT + 1},
    (_unused, index) => `${index}`,
  );

  const drafts = reduceDrafts(...targetKeys.map(key => createDraftAction('ring', key)));

  expect(drafts.map(({targetKey}) => targetKey)).toEqual(targetKeys.slice(1));
});
