import {useRef, useState} from 'react';
import {createSession} from '../api/auth';
import {useSession} from '../context/SessionContext';

/**
 * Returns `signInWith(provider)` and the latest `attempt`, which is null or
 * `{provider, status: 'pending' | 'cancelled' | 'failed', error?}`.
 */
export default function useSignIn() {
  const {startSession} = useSession();
  const [attempt, setAttempt] = useState(null);
  // The providers' native buttons can report a second tap before the next render.
  const isPending = useRef(false);

  async function signInWith(provider) {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setAttempt({provider, status: 'pending'});
    try {
      const credentials = await provider.requestCredentials();
      if (credentials) {
        const request = {provider: provider.id, ...credentials};
        await startSession(await createSession(request));
      } else {
        setAttempt({provider, status: 'cancelled'});
      }
    } catch (error) {
      setAttempt({provider, status: 'failed', error});
    } finally {
      isPending.current = false;
    }
  }

  return {attempt, signInWith};
}
