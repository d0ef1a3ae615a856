import type { FormikProps } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { bindTextField, TextField } from '../../../shared/ui';
import type { AccountFormValues } from '../domain/accountForm';

export function AccountFields({ form }: { form: FormikProps<AccountFormValues> }): ReactElement {
  const { t } = useTranslation();
  const organisationInputRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label={t('auth.account.name')}
        hint={t('auth.account.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => organisationInputRef.current?.focus()}
        {...bindTextField(form, 'displayName')}
      />
      <TextField
        ref={organisationInputRef}
        label={t('auth.account.organisation')}
        hint={t('auth.account.organisationHint')}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
        onSubmitEditing={() => form.handleSubmit()}
        {...bindTextField(form, 'organisation')}
      />
    </>
  );
}
