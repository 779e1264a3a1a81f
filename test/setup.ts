import {Platform} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();

// The preset reports version 0.1000, for which Paper's components log errors.
Platform.constants.reactNativeVersion.minor = 86;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{default: object}>('react-native-safe-area-context/jest/mock').default,
);

// FlashList draws only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = (): object => ({x: 0, y: 0, width: 390, height: 2000});
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 60}),
  };
});

// Saga timers, backoff and animations then run only when a test advances them.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
