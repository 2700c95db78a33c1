const SESSION_KEY = 'keychain:session';
const REVOCATIONS_KEY = 'keychain:pendingRevocations';

async function readItem(key) {
  return JSON.parse(localStorage.getItem(key));
}

async function writeItem(key, value) {
  localStorage.setItem(key, JSON.stringify(value));
}

export default function createKeychain() {
  return {
    loadSession: () => readItem(SESSION_KEY),
    saveSession: session => writeItem(SESSION_KEY, session),
    clearSession: async () => localStorage.removeItem(SESSION_KEY),
    loadPendingRevocations: async () => (await readItem(REVOCATIONS_KEY)) ?? [],
    savePendingRevocations: tokens => writeItem(REVOCATIONS_KEY, tokens),
  };
}
