import { useCallback } from 'react';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { Account, ApiSchemas } from '../../../shared/domain/models';
import { useSession } from './sessionContext';

/** Returns a function that changes the account on the server and then in the session. */
export function useAccountUpdate(): (changes: ApiSchemas['ProfileInput']) => Promise<void> {
  const { api } = useWorkspace();
  const { storeAccount } = useSession();
  return useCallback(
    async body => storeAccount(await api.sendRequest<Account>('PATCH', '/me', { body })),
    [api, storeAccount],
  );
}
