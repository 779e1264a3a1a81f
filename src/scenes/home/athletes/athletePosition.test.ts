import {v4 as generateUuid} from 'uuid';
import {ScriptedRing} from '../../../../test/scriptedRing';
import {getAthletePosition} from './athletePosition';

const getText = (ring, name, reportedBouts = []) =>
  getAthletePosition(ring.state, ring.ids[name], reportedBouts).text;
const createPairing = (ring, red, blue) => ({
  roundNo: 1,
  isThirdPlace: false,
  redId: ring.ids[red],
  blueId: ring.ids[blue],
});

test.each([
  ['Ava', 'Competing now in Ring 14'],
  ['Maya', 'Up next in Ring 14, after Ava'],
  ['Zoe', 'Waiting in Ring 14 · 3 ahead'],
])('before any score, %s is "%s"', (name, expectedText) => {
  expect(getText(new ScriptedRing(), name)).toBe(expectedText);
});

test('a tie for a medal is named', () => {
  const ring = new ScriptedRing();
  ring.enterScore('Ava', [9.5, 9.5, 9.5]);
  ring.enterScore('Maya', [9.6, 9.5, 9.4]);

  expect(getText(ring, 'Maya')).toBe('Tied for 1st in Ring 14 · 28.5');
});

test('a closed ring gives the placement and the event', () => {
  const ring = new ScriptedRing({names: ['Maya']});
  ring.enterScore('Maya', [9.5, 9.5, 9.5]);
  ring.apply({type: 'closeRing'});

  expect(getText(ring, 'Maya')).toBe('1st in Traditional Forms · 28.5');
});

test.each([
  ['Priya', 'Competing now in Ring 14'],
  ['Ava', 'Likely up next in Ring 14'],
])('during a bout, %s is "%s"', (name, expectedText) => {
  const ring = new ScriptedRing({eventType: 'point_sparring'});

  expect(getText(ring, name, [createPairing(ring, 'Priya', 'Zoe')])).toBe(expectedText);
});

test('a report of a finished bout is ignored', () => {
  const ring = new ScriptedRing({eventType: 'point_sparring'});
  const pairing = createPairing(ring, 'Ava', 'Maya');
  ring.apply({type: 'recordBout', id: generateUuid(), ...pairing, redPoints: 5, bluePoints: 2});

  expect(getText(ring, 'Ava', [pairing])).toBe('Still in the bracket in Ring 14');
});
