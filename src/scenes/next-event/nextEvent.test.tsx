import {act, screen} from '@testing-library/react-native';
import {chooseOption, pressButtons, pressControl} from '../../../test/controls';
import {createFakePhone} from '../../../test/fakeServices';
import {renderApp} from '../../../test/render';
import {OTHER_SCORER_ID, ScriptedRing} from '../../../test/scriptedRing';

async function openPodium(ring, ...otherRings) {
  const phone = createFakePhone();
  [ring, ...otherRings].forEach(servedRing => servedRing.serve(phone));
  const {navigation} = await renderApp(phone, {name: 'Podium', params: {ringId: ring.id}});
  const listChoices = () =>
    phone.server.listRequests(`POST /rings/${ring.id}/next-events`).map(({body}) => body);
  return {phone, navigation, listChoices};
}

/** Ava and Maya placed, and Zoe withdrew. */
function createClosedRing(options) {
  const ring = new ScriptedRing({names: ['Ava', 'Maya', 'Zoe'], ...options});
  ring.enterScore('Ava', [9, 9, 9]);
  ring.enterScore('Maya', [8, 8, 8]);
  ring.apply({type: 'setWithdrawal', competitorId: ring.ids.Zoe, isWithdrawn: true});
  ring.apply({type: 'closeRing'});
  return ring;
}

function linkWeaponsRing(ring) {
  const eventType = 'weapons_traditional';
  const nextRing = new ScriptedRing({eventType, firstRingId: ring.id, role: 'watcher'});
  ring.apply({type: 'linkNextRing', nextRingId: nextRing.id, eventType}, OTHER_SCORER_ID);
  return nextRing;
}

test('two taps open the next ring without a response from the server', async () => {
  await openPodium(createClosedRing());

  await pressButtons('Next event', 'Start Traditional Weapons');

  expect(screen.getByRole('button', {name: 'Enter score for Ava'})).toBeOnTheScreen();
});

test('the next ring replaces the screens of this one', async () => {
  const {navigation} = await openPodium(createClosedRing());

  await pressButtons('Next event', 'Start Traditional Weapons');

  expect(navigation.getRootState().routes.map(({name}) => name)).toEqual(['Tabs', 'RingLive']);
});

test('those who withdrew and those who are unticked sit out', async () => {
  const ring = createClosedRing();
  const {listChoices} = await openPodium(ring);

  await pressButtons('Next event');
  await pressControl('checkbox', 'Ava');
  await pressButtons('Start Traditional Weapons');

  expect(listChoices()[0].withdrawnIds).toEqual([ring.ids.Zoe, ring.ids.Ava]);
});

test('an event cannot start with nobody', async () => {
  await openPodium(createClosedRing());

  await pressButtons('Next event');
  await pressControl('checkbox', 'Ava');
  await pressControl('checkbox', 'Maya');

  expect(screen.getByRole('button', {name: 'Start Traditional Weapons'})).toBeDisabled();
});

test('One-Steps can start as a bracket', async () => {
  const {listChoices} = await openPodium(createClosedRing());

  await pressButtons('Next event');
  await chooseOption('One-Steps');
  await chooseOption('Bracket');
  await pressButtons('Start One-Steps');

  expect(listChoices()[0]).toMatchObject({eventType: 'one_steps', format: 'bracket'});
});

test('an event that the group already has is opened, not started again', async () => {
  const ring = createClosedRing();
  const nextRing = linkWeaponsRing(ring);
  const {navigation, listChoices} = await openPodium(ring, nextRing);

  await pressButtons('Next event');
  await chooseOption('Traditional Weapons, already started');
  await pressButtons('Open Traditional Weapons');

  expect(navigation.getCurrentRoute().params).toEqual({ringId: nextRing.id});
  expect(listChoices()).toEqual([]);
});

test('another member is offered the next ring and watches it', async () => {
  const ring = createClosedRing({role: 'watcher'});
  await openPodium(ring, linkWeaponsRing(ring));

  await pressButtons(/^Next: Traditional Weapons.*Watch$/);

  expect(screen.getByRole('button', {name: 'Score this ring'})).toBeOnTheScreen();
});

describe('after the next ring was deleted', () => {
  async function openPodiumWithDeletedNextRing() {
    const ring = createClosedRing();
    const {id} = linkWeaponsRing(ring);
    const podium = await openPodium(ring);
    await act(async () =>
      podium.phone.socketServer.push({type: 'error', code: 'ring_not_found', ringId: id}),
    );
    return podium;
  }

  test('it is no longer offered', async () => {
    await openPodiumWithDeletedNextRing();

    expect(screen.queryByRole('button', {name: /^Next: Traditional Weapons/})).toBeNull();
  });

  test('its event can be started again', async () => {
    await openPodiumWithDeletedNextRing();

    await pressButtons('Next event');
    await pressButtons('Start Traditional Weapons');

    expect(screen.getByRole('button', {name: 'Enter score for Ava'})).toBeOnTheScreen();
  });
});
