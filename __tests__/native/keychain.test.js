import AsyncStorage from '@react-native-async-storage/async-storage';
import createKeychain from '../../src/services/keychain';

const SESSION = {token: 'secret-token', user: {id: 'user-1'}};
const mockItems = new Map();

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: async ({service}) => mockItems.get(service) ?? false,
  resetGenericPassword: async ({service}) => mockItems.delete(service),
  setGenericPassword: async (username, password, options) =>
    mockItems.set(options.service, {username, password, ...options}),
}));

const keychain = createKeychain();

beforeEach(() => mockItems.clear());

test('a new install has no session and no pending revocations', async () => {
  expect(await keychain.loadSession()).toBeNull();
  expect(await keychain.loadPendingRevocations()).toEqual([]);
});

test('a saved session is loaded again', async () => {
  await keychain.saveSession(SESSION);

  expect(await keychain.loadSession()).toEqual(SESSION);
});

test('a backup does not carry the session to another phone', async () => {
  await keychain.saveSession(SESSION);

  const [item] = mockItems.values();
  expect(item.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('a reinstall discards the session that iOS kept', async () => {
  await keychain.saveSession(SESSION);

  await AsyncStorage.clear();

  expect(await keychain.loadSession()).toBeNull();
  expect(mockItems.size).toBe(0);
});

test('clearing the session keeps the pending revocations', async () => {
  await keychain.saveSession(SESSION);
  await keychain.savePendingRevocations([SESSION.token]);

  await keychain.clearSession();

  expect(await keychain.loadSession()).toBeNull();
  expect(await keychain.loadPendingRevocations()).toEqual([SESSION.token]);
});
