import {focusManager, onlineManager} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import createSessionManager from './createSessionManager';
import {useServices} from './ServicesContext';

const SessionContext = createContext(null);

/** Renders its children once the keychain has been read. */
export function SessionProvider({children}) {
  const services = useServices();
  const [state, setState] = useState(null);
  const [manager] = useState(() => createSessionManager(services, setState));

  useEffect(() => {
    manager.restoreSession().then(manager.revokeSignedOutTokens);
  }, [manager]);

  useEffect(() => {
    const handleChange = isActive =>
      isActive && manager.revokeSignedOutTokens();
    const unsubscribeFromOnline = onlineManager.subscribe(handleChange);
    const unsubscribeFromFocus = focusManager.subscribe(handleChange);
    return () => {
      unsubscribeFromOnline();
      unsubscribeFromFocus();
    };
  }, [manager]);

  const value = useMemo(() => ({...state, ...manager}), [state, manager]);
  return state && <SessionContext value={value}>{children}</SessionContext>;
}

/** Returns `{session, endReason, startSession, signOut, deleteAccount}`. */
export function useSession() {
  return useContext(SessionContext);
}
