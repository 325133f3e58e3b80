import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';
import { createSessionStore } from '../stores/sessionStore';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [sessionStore] = useState(() => createSessionStore(services));
  useEffect(() => sessionStore.startTracking(), [sessionStore]);
  const { networkStore, signOut } = sessionStore;
  const state = useStore(sessionStore);

  return <SessionContext value={{ ...state, networkStore, signOut }}>{children}</SessionContext>;
}

/** Returns `{ isRestored, session, signOutReason, networkStore, signOut }`. */
export function useSessionState() {
  return use(SessionContext);
}

/** Returns the stores of the signed-in user. */
export function useSession() {
  return useSessionState().session;
}
