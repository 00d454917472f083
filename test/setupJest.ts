import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The preset's mock returns undefined for a UUID.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./NativeModal'));

beforeEach(() => AsyncStorage.clear());
