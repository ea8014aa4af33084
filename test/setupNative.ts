import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { View } from 'react-native';

configure({ asyncUtilTimeout: 15_000 });

// The preset's views have no place on a screen, and lack this method.
Object.assign(View.prototype, {
  getBoundingClientRect: () => ({ left: 0, top: 0, right: 0, bottom: 0, width: 0, height: 0 }),
});

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The published build skips the worklet transform, and logs an error for every row.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
