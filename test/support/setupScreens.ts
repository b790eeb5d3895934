// Each mock is the one that its library ships.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// With real timers, the navigators and lists would update between the steps of a test.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

// A warning from React or a library fails the test that causes it.
let consoleMessages: unknown[][] = [];

beforeEach(() => {
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation((...message) => consoleMessages.push(message));
  jest.spyOn(console, 'warn').mockImplementation((...message) => consoleMessages.push(message));
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
