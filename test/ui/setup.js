import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

setUpTests();
// @gorhom/bottom-sheet passes dependency arrays, and Reanimated warns about each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native view handles, which @gorhom/bottom-sheet reports for every sheet.
const MISSING_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const { warn } = console;
console.warn = (...parameters) => {
  if (parameters[0] !== MISSING_HANDLE_WARNING) {
    warn(...parameters);
  }
};
