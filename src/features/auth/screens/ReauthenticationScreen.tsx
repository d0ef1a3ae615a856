import LogIn from 'lucide-react-native/icons/log-in';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { Banner, TextButton } from '../../../shared/ui';
import { CodeForm } from '../components/CodeForm';
import { PasskeySignInButton } from '../components/PasskeySignInButton';
import { SendCodeButton } from '../components/SendCodeButton';
import { StepHeading } from '../components/StepHeading';
import { StepLayout } from '../components/StepLayout';
import { useAccount } from '../hooks/sessionContext';
import { useSignInRequest } from '../hooks/useSignInRequest';
import { requestSignInCode } from '../infrastructure/signInApi';

/** Renews an expired session. The address is fixed, so the outbox resumes for the same user. */
export function ReauthenticationScreen({
  navigation,
}: MainScreenProps<'Reauthentication'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { email } = useAccount();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const request = useSignInRequest(() => requestSignInCode(services, email));

  return (
    <StepLayout title={t('auth.expired.header')}>
      {isCodeSent ? (
        <CodeForm email={email} />
      ) : (
        <>
          <StepHeading
            icon={LogIn}
            tone="amber"
            title={t('auth.expired.title')}
            message={t('auth.expired.message')}
            email={email}
          />
          <Banner
            icon={ShieldCheck}
            tone="green"
            title={t('auth.expired.safeTitle')}
            message={t('auth.expired.safeMessage')}
          />
          <SendCodeButton
            request={request}
            onPress={() => request.sendRequest(undefined, () => setIsCodeSent(true))}
          />
          <PasskeySignInButton />
          <TextButton label={t('auth.expired.keepWorking')} onPress={navigation.goBack} />
        </>
      )}
    </StepLayout>
  );
}
