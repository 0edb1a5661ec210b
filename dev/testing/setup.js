const { timeoutManager } = require('@tanstack/react-query');
const { auditAccessibility } = require('./auditAccessibility');

// Audits the screen that each test ends on. Hooks run in the order of their definition, so this
// one must precede the import of Testing Library, whose own hook unmounts the screen.
afterEach(async () => {
  // Each render replaces this export.
  const { screen } = testingLibrary;
  if (screen.isDetached) return;
  const violations = auditAccessibility(screen.toJSON());
  // Testing Library's hook waits for a macrotask before it unmounts. A timer that fired then would
  // update the screen outside `act`.
  await testingLibrary.cleanupAsync();
  if (violations.length > 0) throw new Error(`Accessibility violations:\n${violations.join('\n')}`);
});

const testingLibrary = require('@testing-library/react-native');

// A lazy screen is transpiled when it is first opened, which can take seconds.
testingLibrary.configure({ asyncUtilTimeout: 20_000 });

// React captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 12;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// The timers that expire cached queries must not keep a worker process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});
