/** Stand-ins for the native side of each library, shared by the iOS and Android test projects. */
import 'react-native-gesture-handler/jestSetup';
import { TextDecoder } from 'node:util';

// Expo's preset swaps in its own, which @exodus/bytes cannot load beside in Node.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('./keyboard').keyboardController);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, default: ({ children }) => children }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ regionCode: 'IE', languageTag: 'en-IE', currencyCode: 'EUR' }]),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
// The stock mock returns zeros, on which a test of ids or of sealing would pass for no reason.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => jest.requireActual('./native-aes'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/build/aes'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
