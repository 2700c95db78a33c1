import {USER} from '../mockServer';

export default function createKeychain(
  initialSession = {token: 'session-token', user: USER},
) {
  let storedSession = initialSession;
  return {
    loadSession: jest.fn(async () => storedSession),
    saveSession: jest.fn(async session => {
      storedSession = session;
    }),
    clearSession: jest.fn(async () => {
      storedSession = null;
    }),
  };
}
