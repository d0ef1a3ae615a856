import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, FormScrollView, Screen, TextButton } from '../../../shared/ui';
import { useAccount } from '../hooks/sessionContext';
import { useAccountForm } from '../hooks/useAccountForm';
import { useSignOut } from '../hooks/useSignOut';
import { AccountFields } from './AccountFields';
import { StepHeading } from './StepHeading';

export function AccountSetupForm(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const form = useAccountForm();
  const signOut = useSignOut();
  return (
    <Screen>
      <View className="min-h-16 items-end justify-center px-gutter">
        <TextButton label={t('auth.signOut')} onPress={signOut} />
      </View>
      <FormScrollView form={form}>
        <StepHeading
          icon={HardHat}
          title={t('auth.setup.title')}
          message={t('auth.setup.message')}
          email={email}
        />
        <AccountFields form={form} />
      </FormScrollView>
      <ActionBar>
        <Button
          label={t('auth.setup.continue')}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}
