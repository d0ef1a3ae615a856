import { useCallback } from 'react';

import { useWorkspace } from './workspaceContext';

/** Returns the pull-to-refresh handler. It also retries the uploads, without waiting for them. */
export function useRefresh(): () => Promise<void> {
  const { syncEngine } = useWorkspace();
  return useCallback(() => {
    void syncEngine.pushNow();
    return syncEngine.pull();
  }, [syncEngine]);
}
