import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, SwitchRow, useToast } from '../../../shared/ui';
import { useAccount, useAccountUpdate } from '../../auth';

/** The switch moves at once, and moves back if the server does not store the change. */
export function DigestRow(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const updateAccount = useAccountUpdate();
  const toast = useToast();
  const update = useMutation({
    mutationFn: (isDigestEnabled: boolean) => updateAccount({ isDigestEnabled }),
    onError: toast.showError,
    // Sends rapid changes in order.
    scope: { id: 'digest' },
  });
  return (
    <SwitchRow
      leading={<IconTile icon={Mail} />}
      title={t('profile.settings.digest')}
      subtitle={t('profile.settings.digestHint')}
      value={update.isPending ? update.variables : account.isDigestEnabled}
      onValueChange={isEnabled => update.mutate(isEnabled)}
    />
  );
}
