import {v5 as deriveUuid} from 'uuid';
import {expect, test} from 'vitest';
import {RingDriver} from '../../../test/ringDriver.ts';
import {createNextRingDraft} from './index.ts';

const firstState = new RingDriver('AB', {id: '3b241101-e2bb-4255-8caf-4136c566a962'}).state;

function startNextEvent(state, eventType, withdrawnIds = []) {
  return new RingDriver([], createNextRingDraft(state, {eventType, withdrawnIds}, deriveUuid))
    .state;
}

test('the next event keeps the tournament, label and division', () => {
  const {tournament, label, division} = firstState.ring;
  expect(startNextEvent(firstState, 'combat_weapons').ring).toMatchObject({
    tournament,
    label,
    division,
    format: 'bracket',
  });
});

test('those who sit out start as withdrawn', () => {
  expect(startNextEvent(firstState, 'weapons_traditional', ['B']).competitors).toMatchObject([
    {name: 'A', status: 'waiting'},
    {name: 'B', status: 'withdrawn'},
  ]);
});

test('an event has the same ids from any ring of the group', () => {
  const weaponsState = startNextEvent(firstState, 'weapons_traditional');
  expect(startNextEvent(weaponsState, 'point_sparring')).toEqual(
    startNextEvent(firstState, 'point_sparring'),
  );
});

test('different events have different ids', () => {
  expect(startNextEvent(firstState, 'forms_creative').ring.id).not.toBe(
    startNextEvent(firstState, 'forms_xtreme').ring.id,
  );
});
