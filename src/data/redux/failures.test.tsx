import {act, screen} from '@testing-library/react-native';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';
import {createRing} from './ringCommands';
import {preferencesChanged} from './slices/preferences';

const STORAGE_NOTICE = 'This phone can’t save';
const QUEUE_NOTICE = 'Scores aren’t being sent';
const injectedError = new Error('Injected failure');

async function dispatchAction(store, action) {
  act(() => void store.dispatch(action));
  await advanceTime(100);
}

describe('while storage rejects writes', () => {
  let phone, store, setItem;
  beforeEach(async () => {
    phone = createFakePhone();
    ({store} = await renderApp(phone));
    await advanceTime(2000);
    setItem = jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(injectedError);
  });

  test('a queued command shows a notice', async () => {
    await dispatchAction(store, createRing(new ScriptedRing().draft));

    expect(screen.getByText(STORAGE_NOTICE)).toBeOnTheScreen();
  });

  test('a preference shows no notice', async () => {
    await dispatchAction(store, preferencesChanged({isLargeText: true}));

    expect(screen.queryByText(STORAGE_NOTICE)).toBeNull();
  });

  test('repeated failures of one key are reported once', async () => {
    await dispatchAction(store, preferencesChanged({isLargeText: true}));
    await advanceTime(10_000);

    expect(phone.services.crashReporter.recordError.mock.calls).toEqual([
      [injectedError, 'storage'],
    ]);
  });

  test('recovery writes the latest queue, not an earlier one', async () => {
    await dispatchAction(store, createRing(new ScriptedRing().draft));
    setItem.mockRestore();

    await dispatchAction(store, createRing(new ScriptedRing({names: ['Latest Competitor']}).draft));
    await advanceTime(5000);

    expect(phone.storedItems.get('persist:queue')).toContain('Latest Competitor');
  });

  test('recovery removes the notice without a further change', async () => {
    await dispatchAction(store, createRing(new ScriptedRing().draft));

    setItem.mockRestore();
    await advanceTime(2000);

    expect(screen.queryByText(STORAGE_NOTICE)).toBeNull();
  });
});

describe('when the queue’s saga throws', () => {
  let phone, store;
  beforeEach(async () => {
    phone = createFakePhone();
    phone.server.on('POST /rings', () => Promise.reject(injectedError));
    ({store} = await renderApp(phone));
    await dispatchAction(store, createRing(new ScriptedRing().draft));
  });

  test('the error is reported', () => {
    expect(phone.services.crashReporter.recordError).toHaveBeenCalledWith(injectedError, 'saga');
  });

  test('a notice is shown', () => {
    expect(screen.getByText(QUEUE_NOTICE)).toBeOnTheScreen();
  });

  test('the socket stays open', () => {
    expect(phone.socketServer.isConnected).toBe(true);
  });

  test('the queue restarts and sends the command', async () => {
    phone.server.on('POST /rings', {body: new ScriptedRing().snapshot});

    await advanceTime(1000);

    expect(store.getState().queue.commands).toEqual([]);
  });
});
