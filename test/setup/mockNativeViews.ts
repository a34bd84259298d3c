import { jest } from '@jest/globals';

// SafeAreaProvider renders nothing until its native view reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
