import {Image} from 'expo-image';
import noop from 'lodash/noop';
import {requestAccountDeletion, verifySession} from '../api/auth';
import {
  enqueueRevocation,
  sendPendingRevocations,
} from '../api/auth/revocationQueue';
import {configureClient} from '../api/client';
import {deleteAccountStorage} from '../utils/accountStorage';

/**
 * Owns the session, `{token, user, isDeletionRequested?}`, and mirrors it to the keychain and the
 * API client. `onChange` receives `{session, endReason}`; `endReason` is "signedOut", "expired" or
 * "deleted" once a session has ended.
 */
export default function createSessionManager(services, onChange) {
  const {config, files, keychain, push} = services;
  let session = null;

  function setSession(nextSession, endReason) {
    session = nextSession;
    configureClient({
      baseUrl: config.apiUrl,
      token: session?.token,
      onUnauthorized: handleUnauthorized,
    });
    onChange({session, endReason});
  }

  async function saveSession(nextSession) {
    await keychain.saveSession(nextSession);
    setSession(nextSession);
  }

  // The reply to a deletion can be lost, in which case the next 401 is its confirmation.
  function handleUnauthorized() {
    endSession(session.isDeletionRequested ? 'deleted' : 'expired');
  }

  // Unless it is deleted, an account keeps its draft, cache and downloads under its own id.
  async function endSession(endReason) {
    if (!session) {
      return;
    }
    const userId = session.user.id;
    setSession(null, endReason);
    if (endReason === 'deleted') {
      // Before the keychain is cleared, so that the next launch resumes an interrupted clean-up.
      await Promise.allSettled([
        deleteAccountStorage(userId),
        files.deleteAccountFiles(userId),
      ]);
    }
    await Promise.allSettled([
      keychain.clearSession(),
      push.unregister(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  }

  /** Stores the flag only for a valid session, so that an expiry is never taken for a deletion. */
  async function setDeletionRequested(isDeletionRequested) {
    const {token} = session;
    await verifySession();
    if (session?.token === token) {
      await saveSession({...session, isDeletionRequested});
    }
  }

  async function restoreSession() {
    setSession(await keychain.loadSession().catch(() => null));
    if (session?.isDeletionRequested) {
      await setDeletionRequested(false).catch(noop);
    }
  }

  // A failure leaves the tokens in the queue for the next call.
  function revokeSignedOutTokens() {
    sendPendingRevocations(keychain).catch(noop);
  }

  async function startSession(newSession) {
    await saveSession(newSession);
    revokeSignedOutTokens();
  }

  async function signOut() {
    await enqueueRevocation(keychain, session.token);
    endSession('signedOut');
    revokeSignedOutTokens();
  }

  async function deleteAccount() {
    await setDeletionRequested(true);
    try {
      await requestAccountDeletion();
    } catch (error) {
      await verifySession();
      throw error;
    }
    await endSession('deleted');
  }

  return {
    restoreSession,
    revokeSignedOutTokens,
    startSession,
    signOut,
    deleteAccount,
  };
}
