import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { ConfirmSheet, useSheet } from '../../../shared/ui';
import { usePasskeyRegistration } from '../hooks/usePasskeys';
import { dismissPasskeyOffer, isPasskeyOfferDue } from '../infrastructure/passkeyOffer';
import { SharedPhoneBanner } from './SharedPhoneBanner';

/** Opens a sheet that offers a passkey after the user's first code sign-in on this phone. */
export function PasskeyOfferEffect(): ReactElement {
  const { t } = useTranslation();
  const { preferenceStorage } = useServices();
  const { userId } = useWorkspace();
  const { addPasskey } = usePasskeyRegistration();
  const { isVisible, open, close } = useSheet();

  useEffect(() => {
    if (!isPasskeyOfferDue(preferenceStorage, userId)) return;
    dismissPasskeyOffer(preferenceStorage, userId);
    open();
  }, [open, preferenceStorage, userId]);

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={close}
      icon={KeyRound}
      title={t('passkeys.offer.title')}
      message={t('passkeys.explanation')}
      confirmLabel={t('passkeys.add')}
      cancelLabel={t('passkeys.offer.decline')}
      onConfirm={addPasskey}
    >
      <SharedPhoneBanner />
    </ConfirmSheet>
  );
}
