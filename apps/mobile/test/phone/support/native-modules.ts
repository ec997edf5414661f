// Stand-ins for the native modules that the app needs in order to start at all.
globalThis.fetch = globalThis.nodeFetch;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map();
  return {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-camera/build/ExpoCameraManager', () => jest.requireActual('./camera').nativeCameraModule);
jest.mock('expo-camera/build/ExpoCamera', () => jest.requireActual('./camera').NativeCameraView);
