import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import {AppProviders} from 'AppProviders';
import {createAppStore, type RunningStore} from 'data/redux/store';
import {RootStack} from 'navigation/RootStack';
import type {StackParams} from 'navigation/types';
import type {FakePhone} from './fakeServices';

export interface RenderedApp extends RunningStore {
  navigation: NavigationContainerRef<StackParams>;
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 10): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `phone`, then opens the screen that `route` names, if any. */
export async function renderApp<Name extends keyof StackParams>(
  phone: FakePhone,
  route?: {name: Name; params?: StackParams[Name]},
): Promise<RenderedApp> {
  const runningStore = createAppStore(phone.services);
  await advanceTime();
  const navigation = createNavigationContainerRef<StackParams>();
  render(
    <AppProviders services={phone.services} store={runningStore.store}>
      <NavigationContainer ref={navigation}>
        <RootStack />
      </NavigationContainer>
    </AppProviders>,
  );
  await advanceTime();
  if (route) {
    act(() => navigation.dispatch({type: 'NAVIGATE', payload: route}));
    await advanceTime();
  }
  return {...runningStore, navigation};
}
