const SESSION_KEY = 'keychain:session';

export default function createKeychain() {
  return {
    loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
    saveSession: async session =>
      localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    clearSession: async () => localStorage.removeItem(SESSION_KEY),
  };
}
