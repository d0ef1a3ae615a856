import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../../shared/application/servicesContext';
import { UserFacingError } from '../../../shared/i18n/describeError';
import { Button, Text } from '../../../shared/ui';
import { useSession } from '../hooks/sessionContext';
import { usePasskeySupport } from '../hooks/usePasskeySupport';
import { useSignInRequest } from '../hooks/useSignInRequest';
import { signInWithPasskey } from '../infrastructure/passkeyApi';
import { dismissPasskeyOffer } from '../infrastructure/passkeyOffer';
import { revokeToken } from '../infrastructure/signInApi';
import { RequestBanner } from './RequestBanner';

/** The alternative to a code. It renews an expired session only for that session's user. */
export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { session: expiredSession, storeSession } = useSession();
  const hasPasskeySupport = usePasskeySupport();
  const request = useSignInRequest(async () => {
    const session = await signInWithPasskey(services);
    if (!session) return;
    if (expiredSession && expiredSession.user.id !== session.user.id) {
      await revokeToken(services, session.token);
      throw new UserFacingError(t('passkeys.signIn.otherAccount'));
    }
    dismissPasskeyOffer(services.preferenceStorage, session.user.id);
    await storeSession(session);
  });

  if (!hasPasskeySupport) return null;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="secondary">{t('passkeys.signIn.separator')}</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <RequestBanner request={request} />
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('passkeys.signIn.action')}
        isLoading={request.isLoading}
        onPress={() => request.sendRequest()}
      />
    </>
  );
}
