import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SESSION_SERVICE = 'app.keepsong.session';
const REVOCATIONS_SERVICE = 'app.keepsong.pending-revocations';
const USERNAME = 'keepsong';
const INSTALL_MARKER_KEY = 'install:hasSignedIn';

async function readItem(service) {
  const credentials = await getGenericPassword({service});
  return credentials ? JSON.parse(credentials.password) : null;
}

async function writeItem(service, value) {
  await setGenericPassword(USERNAME, JSON.stringify(value), {
    service,
    // Readable when iOS starts the app on a locked phone, and never restored to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

async function clearSession() {
  await resetGenericPassword({service: SESSION_SERVICE});
}

// The iOS keychain outlives the app, but a user who removes the app expects to be signed out.
async function loadSession() {
  if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY))) {
    await clearSession();
  }
  return readItem(SESSION_SERVICE);
}

async function saveSession(session) {
  await writeItem(SESSION_SERVICE, session);
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

export default function createKeychain() {
  return {
    loadSession,
    saveSession,
    clearSession,
    loadPendingRevocations: async () =>
      (await readItem(REVOCATIONS_SERVICE)) ?? [],
    savePendingRevocations: tokens => writeItem(REVOCATIONS_SERVICE, tokens),
  };
}
