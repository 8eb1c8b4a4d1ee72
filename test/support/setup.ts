import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// Runs before the library's own cleanup, which first yields to the event loop. Replies and
// animation frames that arrive then would update the finished test's tree outside act().
afterEach(cleanupAsync);

// The default of one second is less than a screen's first render takes on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});

// FlashList renders nothing until it is measured. Its own jestSetup names an export that 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// moti reads React Native's deprecated SafeAreaView on import, which prints a warning.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => undefined }));
