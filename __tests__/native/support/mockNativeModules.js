/** Mocks every native module that an entry point loads. */
import './mockSignInModules';
import {NativeModules} from 'react-native';

const EVENT_EMITTER = {addListener: jest.fn(), removeListeners: jest.fn()};
const keychainItems = new Map();

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('expo-notifications', () => require('./notificationsMock'));

Object.assign(NativeModules, {
  KeepsongBilling: {...EVENT_EMITTER, getUnfinishedPurchases: async () => []},
  ReactNativeBlobUtil: {
    ...EVENT_EMITTER,
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    getConstants: () => ({CacheDir: '/cache', DocumentDir: '/documents'}),
  },
  RNCConfigModule: {
    getConfig: () => ({config: {API_URL: 'https://api.example.com'}}),
  },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({service}) =>
      keychainItems.get(service) ?? false,
    resetGenericPasswordForOptions: async ({service}) =>
      keychainItems.delete(service),
    setGenericPasswordForOptions: async ({service}, username, password) =>
      keychainItems.set(service, {username, password}),
  },
  RNShare: {getConstants: () => ({})},
  SourceCode: {
    getConstants: () => ({
      scriptURL: 'http://192.0.2.7:8081/dev/index.bundle?dev=true',
    }),
  },
  TrackPlayerModule: EVENT_EMITTER,
});
