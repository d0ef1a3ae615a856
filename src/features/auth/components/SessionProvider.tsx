import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';

import type { SessionStorage } from '../../../shared/application/ports/SessionStorage';
import { useServices } from '../../../shared/application/servicesContext';
import type { Session } from '../../../shared/domain/models';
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

  useEffect(() => {
    void readStoredSession(sessionStorage).then(setSession);
  }, [sessionStorage]);

  const state = useMemo<SessionState>(
    () => ({
      session: session ?? null,
      storeSession: async nextSession => {
        if (nextSession) await sessionStorage.writeSession(JSON.stringify(nextSession));
        else await sessionStorage.clearSession();
        setSession(nextSession);
      },
    }),
    [session, sessionStorage],
  );

  if (session === undefined) return <LaunchView />;
  return <SessionContext value={state}>{children}</SessionContext>;
}
