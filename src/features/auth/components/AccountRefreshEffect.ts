import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { Account } from '../../../shared/domain/models';
import { getLanguageForTag } from '../../../shared/i18n/language';
import { useSession } from '../hooks/sessionContext';
import { useAccountUpdate } from '../hooks/useAccountUpdate';

/** Keeps the session's account current, and the language of the user's e-mail equal to the app's. */
export function AccountRefreshEffect(): null {
  const { i18n } = useTranslation();
  const { deviceEvents } = useServices();
  const { api } = useWorkspace();
  const { storeAccount } = useSession();
  const updateAccount = useAccountUpdate();
  const language = getLanguageForTag(i18n.language);

  useEffect(() => {
    const refreshAccount = async (): Promise<void> => {
      try {
        const account = await api.sendRequest<Account>('GET', '/me');
        await storeAccount(account);
        if (account.language !== language) await updateAccount({ language });
      } catch {
        // The stored account serves until the next attempt. The sync status reports the cause.
      }
    };
    void refreshAccount();
    return deviceEvents.onForegroundChange(isForeground => {
      if (isForeground) void refreshAccount();
    });
  }, [api, deviceEvents, language, storeAccount, updateAccount]);

  return null;
}
