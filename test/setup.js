import { configure } from '@testing-library/react-native';

// The first render of a test file loads most of the app.
configure({ asyncUtilTimeout: 20_000 });

afterEach(() => jest.useRealTimers());

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
