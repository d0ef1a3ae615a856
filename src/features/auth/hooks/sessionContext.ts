import { createContext } from 'react';

import { useRequiredContext } from '../../../shared/application/useRequiredContext';
import type { Account, Session } from '../../../shared/domain/models';

export interface SessionState {
  session: Session | null;
  /** Stores the session in the keychain, or removes it for null. Local data is never touched. */
  storeSession: (session: Session | null) => Promise<void>;
  /** Ignores an account that arrives after its user has signed out. */
  storeAccount: (account: Account) => Promise<void>;
}

export const SessionContext = createContext<SessionState | null>(null);

export function useSession(): SessionState {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useAccount(): Account {
  const { session } = useSession();
  if (!session) throw new Error('useAccount requires a session');
  return session.user;
}
