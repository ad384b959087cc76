import { configure } from '@testing-library/react-native';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These ship no mock that can stand in for the phone.
jest.mock('@react-native-community/datetimepicker', () => {
  const { sharedPropsValidation } = require('@react-native-community/datetimepicker/src/utils');
  function DateTimePicker(props) {
    sharedPropsValidation(props);
    return require('react').createElement('DateTimePicker', props);
  }
  return {
    __esModule: true,
    default: DateTimePicker,
    DateTimePickerAndroid: { open: jest.fn(sharedPropsValidation) },
  };
});
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-secure-store', () => require('./keychain').makeKeychain());

// A screen that crashes must fail its test.
jest.mock('react-error-boundary', () => ({ ErrorBoundary: ({ children }) => children }));

configure({ asyncUtilTimeout: 10_000 });

// The store batches its last updates on short timers, which must not outlive the test file.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 600)));
