import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  EmptyView,
  ListCard,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Section,
  Text,
} from '../../../shared/ui';
import { PasskeyRow } from '../components/PasskeyRow';
import { SharedPhoneBanner } from '../components/SharedPhoneBanner';
import { useAccount } from '../hooks/sessionContext';
import { usePasskeyRegistration, usePasskeys } from '../hooks/usePasskeys';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const query = usePasskeys();
  const { isAdding, addPasskey } = usePasskeyRegistration();

  return (
    <Screen>
      <ScreenHeader title={t('passkeys.title')} subtitle={email} />
      <QueryView query={query}>
        {passkeys => (
          <>
            <ScreenScrollView onRefresh={query.refetch}>
              {passkeys.length > 0 ? (
                <Section title={t('passkeys.listTitle', { passkeyCount: passkeys.length })}>
                  <ListCard>
                    {passkeys.map(passkey => (
                      <PasskeyRow key={passkey.id} passkey={passkey} />
                    ))}
                  </ListCard>
                  <Text variant="secondary">{t('passkeys.listHint')}</Text>
                </Section>
              ) : (
                <EmptyView
                  icon={KeyRound}
                  title={t('passkeys.emptyTitle')}
                  hint={t('passkeys.explanation')}
                />
              )}
              <SharedPhoneBanner />
            </ScreenScrollView>
            <ActionBar>
              <Button
                icon={Plus}
                label={t('passkeys.add')}
                isLoading={isAdding}
                onPress={addPasskey}
                className="flex-1"
              />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
