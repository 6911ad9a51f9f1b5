/** What a phone provides and Jest does not. A test may override any of these with its own `jest.mock`. */
import 'react-native-gesture-handler/jestSetup';
import { resetPhone } from './capture-doubles';

beforeEach(resetPhone);

jest.mock('@/services/backend/connect', () => jest.requireActual('./on-stand-in'));

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: jest.requireActual('./strict-async-storage').createStrictAsyncStorage(),
}));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, secret: string) => void secrets.set(key, secret),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { randomUUID, webcrypto } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues: (bytes: Uint8Array) => webcrypto.getRandomValues(bytes) };
});

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

jest.mock('expo-file-system', () => jest.requireActual('./strict-file-system'));
jest.mock('expo-camera', () => jest.requireActual('./capture-doubles').expoCamera);
jest.mock('expo-image-manipulator', () => jest.requireActual('./capture-doubles').expoImageManipulator);
jest.mock('expo-audio', () => jest.requireActual('./capture-doubles').expoAudio);
jest.mock('expo-video', () => jest.requireActual('./capture-doubles').expoVideo);
jest.mock('react-native-passkeys', () => ({ isSupported: () => false }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});
