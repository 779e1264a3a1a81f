import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {CrashBoundary} from '.';

const renderError = new Error('Render failed');

function renderFailingScreen() {
  const state = {shouldThrow: true};
  const crashReporter = {recordError: jest.fn()};
  function FailingScreen() {
    if (state.shouldThrow) {
      throw renderError;
    }
    return <Text>Home</Text>;
  }
  render(
    <CrashBoundary crashReporter={crashReporter}>
      <FailingScreen />
    </CrashBoundary>,
  );
  return {state, crashReporter};
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('a render error is reported', () => {
  const {crashReporter} = renderFailingScreen();

  expect(crashReporter.recordError.mock.calls).toEqual([[renderError, 'render']]);
});

test('the crash screen restarts the app', () => {
  const {state} = renderFailingScreen();
  state.shouldThrow = false;

  fireEvent.press(screen.getByRole('button', {name: 'Restart RingTally'}));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
