import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import type { SessionStorage } from '../../../shared/application/ports/SessionStorage';
import { useServices } from '../../../shared/application/servicesContext';
import type { Account, Session } from '../../../shared/domain/models';
import { LaunchView } from '../../../shared/ui';
import { SessionContext, type SessionState } from '../hooks/sessionContext';

async function readStoredSession(sessionStorage: SessionStorage): Promise<Session | null> {
  try {
    const serializedSession = await sessionStorage.readSession();
    return serializedSession ? (JSON.parse(serializedSession) as Session) : null;
  } catch {
    // An unreadable keychain entry costs one sign-in, after which the user's data opens as before.
    return null;
  }
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const { sessionStorage } = useServices();
  const [session, setSession] = useState<Session | null>();
  // Changes before the keychain does, so that a slow write cannot undo a later sign-out.
  const latestSession = useRef<Session | null>(null);

  useEffect(() => {
    void readStoredSession(sessionStorage).then(storedSession => {
      latestSession.current = storedSession;
      setSession(storedSession);
    });
  }, [sessionStorage]);

  const storeSession = useCallback(
    async (nextSession: Session | null) => {
      latestSession.current = nextSession;
      if (nextSession) await sessionStorage.writeSession(JSON.stringify(nextSession));
      else await sessionStorage.clearSession();
      if (latestSession.current === nextSession) setSession(nextSession);
    },
    [sessionStorage],
  );

  const storeAccount = useCallback(
    async (user: Account) => {
      const current = latestSession.current;
      if (current?.user.id === user.id) await storeSession({ ...current, user });
    },
    [storeSession],
  );

  const state = useMemo<SessionState>(
    () => ({ session: session ?? null, storeSession, storeAccount }),
    [session, storeAccount, storeSession],
  );

  if (session === undefined) return <LaunchView />;
  return <SessionContext value={state}>{children}</SessionContext>;
}
