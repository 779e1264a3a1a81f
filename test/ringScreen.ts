import {act} from '@testing-library/react-native';
import type {RingEvent} from '@domain';
import {createFakePhone, type FakePhone} from './fakeServices';
import {advanceTime, renderApp, type RenderedApp} from './render';
import type {ScriptedRing} from './scriptedRing';

/** Opens `ring` on a phone whose requests get no answer, so that every command stays in the queue. */
export async function openRingScreen(
  ring: ScriptedRing,
  name: 'RingLive' | 'Competitors' = 'RingLive',
): Promise<RenderedApp & {phone: FakePhone}> {
  const phone = createFakePhone();
  ring.serve(phone);
  return {...(await renderApp(phone, {name, params: {ringId: ring.id}})), phone};
}

/** Delivers `events` of `ring` over the socket, as if another phone had caused them. */
export function pushEvents(
  phone: FakePhone,
  ring: ScriptedRing,
  events: RingEvent[],
): Promise<void> {
  act(() => phone.socketServer.push({type: 'ring.events', ringId: ring.id, events}));
  return advanceTime();
}
