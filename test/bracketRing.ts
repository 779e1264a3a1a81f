import {v4 as generateUuid} from 'uuid';
import type {RingEvent} from '@domain';
import {createFakePhone, TEST_USER, type FakePhone} from './fakeServices';
import {advanceTime, renderApp, type RenderedApp} from './render';
import {ScriptedRing} from './scriptedRing';

export function createBracketRing(
  options?: ConstructorParameters<typeof ScriptedRing>[0],
): ScriptedRing {
  return new ScriptedRing({eventType: 'point_sparring', ...options});
}

/** Each side is a name and its points. */
export function scriptBout(
  ring: ScriptedRing,
  roundNo: number,
  [redName, redPoints]: [string, number],
  [blueName, bluePoints]: [string, number],
  authorId = TEST_USER.id,
): RingEvent[] {
  const pair = {redId: ring.ids[redName] ?? '', blueId: ring.ids[blueName] ?? ''};
  return ring.apply(
    {type: 'recordBout', id: generateUuid(), roundNo, ...pair, redPoints, bluePoints},
    authorId,
  );
}

/** The socket serves `ring`, but requests fail, so that every command stays in the queue. */
export async function openBracketRing(
  ring: ScriptedRing,
  phone = createFakePhone(),
): Promise<RenderedApp & {phone: FakePhone}> {
  ring.serve(phone);
  const app = await renderApp(phone, {name: 'RingLive', params: {ringId: ring.id}});
  await advanceTime(100);
  return {...app, phone};
}

export function listQueuedActions({store}: RenderedApp): unknown[] {
  return store.getState().queue.commands.map(({action}) => action);
}
