import {createFakePhone, type FakePhone} from './fakeServices';
import {renderApp, type RenderedApp} from './render';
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
