import { useEffect, useState } from 'react';

import { useWorkspace } from './workspaceContext';

const TICK_INTERVAL_MS = 30_000;

/** Returns the server-corrected time in milliseconds, and keeps it current for relative dates. */
export function useNow(): number {
  const { serverClock } = useWorkspace();
  const [nowMs, setNowMs] = useState(() => serverClock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverClock.getTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverClock]);
  return nowMs;
}
