// Stubs at the native boundary, so that each library's own JavaScript runs.
// Import this file before an adapter: libraries look their module up on import.
import { NativeModules } from 'react-native';

const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

const createAsyncStorageModule = () => {
  const entries = new Map();
  return {
    entries,
    getAllKeys: jest.fn(callback => callback(null, [...entries.keys()])),
    multiGet: jest.fn((keys, callback) =>
      callback(
        null,
        keys.map(key => [key, entries.get(key) ?? null]),
      ),
    ),
    multiSet: jest.fn((pairs, callback) => {
      pairs.forEach(([key, value]) => entries.set(key, value));
      callback();
    }),
    multiRemove: jest.fn((keys, callback) => {
      keys.forEach(key => entries.delete(key));
      callback();
    }),
  };
};

const createKeychainModule = () => {
  const items = new Map();
  return {
    items,
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        items.set(service, {
          service,
          username,
          password,
          storage: 'keychain',
        });
        return { service, storage: 'keychain' };
      },
    ),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => {
      items.delete(service);
      return true;
    }),
  };
};

export const nativeModules = {
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  NotifeeApiModule: {
    ...createEmitterMethods(),
    cancelAllNotifications: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotificationIds: jest.fn(async () => []),
  },
  ReactNativeBlobUtil: {
    ...createEmitterMethods(),
    getConstants: () => ({}),
    cancelRequest: jest.fn(),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
  },
  RNCAsyncStorage: createAsyncStorageModule(),
  RNCNetInfo: {
    ...createEmitterMethods(),
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({
      type: 'none',
      isConnected: false,
    })),
  },
  RNDeviceInfo: { ...createEmitterMethods(), appVersion: '0.1.0' },
  RNDocumentPicker: { keepLocalCopy: jest.fn(), pick: jest.fn() },
  RNKeychainManager: createKeychainModule(),
  RNLocalize: {
    getCountry: () => 'GB',
    getLocales: () => [
      { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
      { languageCode: 'nl', countryCode: 'NL', languageTag: 'nl-NL' },
    ],
    getTimeZone: () => 'Europe/London',
    uses24HourClock: () => true,
  },
  RNPermissions: {
    check: jest.fn(async () => 'granted'),
    checkNotifications: jest.fn(async () => ({
      status: 'granted',
      settings: {},
    })),
    openSettings: jest.fn(async () => {}),
    request: jest.fn(async () => 'granted'),
    requestNotifications: jest.fn(),
  },
  TextRecognition: { recognize: jest.fn() },
};

// jest-expo defines some of these as getters.
Object.entries(nativeModules).forEach(([name, value]) =>
  Object.defineProperty(NativeModules, name, { value }),
);
