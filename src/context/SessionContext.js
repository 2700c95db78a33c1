import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {configureClient} from '../api/client';
import {useServices} from './ServicesContext';

const SessionContext = createContext(null);

/** Holds the signed-in `{token, user}` and mirrors it to the keychain. */
export function SessionProvider({children}) {
  const {config, keychain} = useServices();
  const [state, setState] = useState(null);

  const endSession = useCallback(
    async endReason => {
      configureClient({baseUrl: config.apiUrl});
      setState({session: null, endReason});
      await keychain.clearSession();
    },
    [config, keychain],
  );

  const activateSession = useCallback(
    session => {
      configureClient({
        baseUrl: config.apiUrl,
        token: session?.token,
        onUnauthorized: () => endSession('expired'),
      });
      setState({session, endReason: null});
    },
    [config, endSession],
  );

  const startSession = useCallback(
    async session => {
      await keychain.saveSession(session);
      activateSession(session);
    },
    [activateSession, keychain],
  );

  useEffect(() => {
    keychain.loadSession().then(activateSession, () => activateSession(null));
  }, [activateSession, keychain]);

  const value = useMemo(
    () => ({...state, startSession, endSession}),
    [state, startSession, endSession],
  );
  return state && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession() {
  return useContext(SessionContext);
}
