import MailCheck from 'lucide-react-native/icons/mail-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Spinner, Text, TextButton } from '../../../shared/ui';
import { CODE_LENGTH } from '../domain/signInCode';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { CodeInput } from './CodeInput';
import { RequestBanner } from './RequestBanner';
import { StepHeading } from './StepHeading';

/** Signs in with the code that was just sent to `email`. `children` are further links. */
export function CodeForm({ email, children }: PropsWithChildren<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(email);
  const { code, verification, resending, resendDelaySeconds: seconds } = entry;
  const isLoading = verification.isLoading || resending.isLoading;
  const canRetry = code.length === CODE_LENGTH && (verification.isSlow || verification.error);
  return (
    <>
      <StepHeading
        icon={MailCheck}
        title={t('auth.code.title')}
        message={t('auth.code.message')}
        email={email}
      />
      <CodeInput code={code} error={entry.codeError} onChangeText={entry.changeCode} />
      {isLoading && (
        <View className="flex-row items-center gap-2.5">
          <Spinner />
          <Text variant="note" color="muted-foreground">
            {t(verification.isLoading ? 'auth.code.checking' : 'auth.code.sending')}
          </Text>
        </View>
      )}
      <RequestBanner request={canRetry ? verification : resending} />
      {canRetry && <Button label={t('common.tryAgain')} onPress={entry.retryVerification} />}
      <View className="items-start">
        <Text variant="secondary" className="mb-1">
          {t('auth.code.hint')}
        </Text>
        <TextButton
          icon={RefreshCw}
          label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
          isDisabled={seconds > 0 || isLoading}
          onPress={entry.resendCode}
        />
        {children}
      </View>
    </>
  );
}
