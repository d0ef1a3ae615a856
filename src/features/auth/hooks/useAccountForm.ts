import type { FormikProps } from 'formik';

import { useSchemaForm } from '../../../shared/ui';
import { accountFormSchema, type AccountFormValues } from '../domain/accountForm';
import { useAccount } from './sessionContext';
import { useAccountUpdate } from './useAccountUpdate';

export function useAccountForm(onSaved?: () => void): FormikProps<AccountFormValues> {
  const { displayName, organisation } = useAccount();
  const updateAccount = useAccountUpdate();
  return useSchemaForm({
    initialValues: { displayName, organisation },
    schema: accountFormSchema,
    onSubmit: async fields => {
      await updateAccount(fields);
      onSaved?.();
    },
  });
}
