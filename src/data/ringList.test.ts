import {summarizeRing} from '@domain';
import {ScriptedRing} from '../../test/scriptedRing';
import {mergeRingLists} from './ringList';

/** The snapshots of a closed ring, before and after its winner is named. */
function createSnapshots() {
  const ring = new ScriptedRing({names: ['Competitor 1']});
  ring.enterScore('Competitor 1', [9, 9, 9]);
  ring.apply({type: 'closeRing'});
  const unnamed = ring.snapshot;
  ring.apply({type: 'renameCompetitor', competitorId: ring.ids['Competitor 1'], name: 'Ava'});
  return {unnamed, named: ring.snapshot};
}

function getWinnerName(serverSnapshot, view) {
  return mergeRingLists([summarizeRing(serverSnapshot, 'scorer')], [view])[0].leaders[0].name;
}

test('a name that another scorer filled in replaces the cached placeholder', () => {
  const {unnamed, named} = createSnapshots();

  expect(getWinnerName(named, unnamed)).toBe('Ava');
});

test('a name that is still pending on this phone is shown', () => {
  const {unnamed, named} = createSnapshots();

  expect(getWinnerName(unnamed, named)).toBe('Ava');
});
