import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useServices } from '../../../shared/application/servicesContext';
import { emailSchema } from '../../../shared/domain/fieldSchemas';
import { hasErrorCode } from '../../../shared/infrastructure/api/errors';
import type { SignInScreenProps } from '../../../shared/navigation/routes';
import { Text, TextButton, TextField, useSchemaForm } from '../../../shared/ui';
import { PasskeySignInButton } from '../components/PasskeySignInButton';
import { SendCodeButton } from '../components/SendCodeButton';
import { SignInLayout } from '../components/SignInLayout';
import { useSignInRequest } from '../hooks/useSignInRequest';
import { requestSignInCode } from '../infrastructure/signInApi';

const signInFormSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const request = useSignInRequest((email: string) => requestSignInCode(services, email));
  const form = useSchemaForm({
    initialValues: { email: '' },
    schema: signInFormSchema,
    onSubmit: ({ email }) =>
      request.sendRequest(email, () => navigation.navigate('CodeEntry', { email })),
  });

  return (
    <SignInLayout>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('auth.signIn.title')}
        </Text>
        <Text color="muted-foreground">{t('auth.signIn.message')}</Text>
      </View>
      <TextField
        icon={Mail}
        label={t('auth.signIn.email')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        readOnly={request.isLoading}
        value={form.values.email}
        error={form.errors.email}
        onChangeText={text => {
          request.clearError();
          void form.setFieldValue('email', text);
        }}
        onSubmitEditing={() => form.handleSubmit()}
      />
      <SendCodeButton request={request} onPress={form.handleSubmit} />
      {hasErrorCode(request.error, 'rate_limited') && form.isValid && (
        <TextButton
          label={t('auth.signIn.enterEarlierCode')}
          onPress={() => navigation.navigate('CodeEntry', signInFormSchema.parse(form.values))}
        />
      )}
      <PasskeySignInButton />
    </SignInLayout>
  );
}
