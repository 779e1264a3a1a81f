import {getGroupRingIds, suggestEventType} from './groupRings';

function createRing(id, eventType, fields) {
  return {id, eventType, firstRingId: 'forms', nextRings: [], ...fields};
}

test('a group has its earlier rings and the rings that they link to, but no other group’s', () => {
  const formsRing = createRing('forms', 'forms_traditional', {
    nextRings: [{id: 'combat', eventType: 'combat_weapons'}],
  });
  const otherGroupRing = createRing('other', 'one_steps', {firstRingId: 'other'});

  const ringIds = getGroupRingIds(createRing('weapons', 'weapons_traditional'), [
    formsRing,
    otherGroupRing,
  ]);

  expect(ringIds).toEqual({
    forms_traditional: 'forms',
    weapons_traditional: 'weapons',
    combat_weapons: 'combat',
  });
});

test.each([
  ['forms_traditional', [], 'weapons_traditional'],
  ['forms_traditional', ['weapons_traditional'], 'combat_weapons'],
  ['forms_creative', [], 'forms_xtreme'],
  ['point_sparring', ['forms_traditional'], 'forms_creative'],
])('after %s, with %j started, the suggestion is %s', (eventType, startedTypes, expected) => {
  const ringIds = Object.fromEntries([eventType, ...startedTypes].map(type => [type, type]));

  expect(suggestEventType(createRing('ring', eventType), ringIds)).toBe(expected);
});
