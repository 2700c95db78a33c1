import {USER} from '../mockServer';

export default function createKeychain(
  initialSession = {token: 'session-token', user: USER},
) {
  let storedSession = initialSession;
  let pendingRevocations = [];
  return {
    loadSession: jest.fn(async () => storedSession),
    saveSession: jest.fn(async session => {
      storedSession = session;
    }),
    clearSession: jest.fn(async () => {
      storedSession = null;
    }),
    loadPendingRevocations: jest.fn(async () => pendingRevocations),
    savePendingRevocations: jest.fn(async tokens => {
      pendingRevocations = tokens;
    }),
  };
}
