import 'react-native-gesture-handler/jestSetup';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();
// @gorhom/bottom-sheet passes dependency arrays, and Reanimated warns of each.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
