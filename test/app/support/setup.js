import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Its Android half looks up native modules on import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
jest.mock('expo-linking', () => {
  const { useState } = require('react');
  const getLinkingURL = jest.fn(() => null);
  return {
    createURL: (path) => `thumbwar:/${path}`,
    getLinkingURL,
    clearInitialURL: () => getLinkingURL.mockReturnValue(null),
    useLinkingURL: () => useState(getLinkingURL)[0],
  };
});
jest.mock('expo-media-library/legacy', () => ({
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./mockModal'));

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
