import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../fields/TextField';

/** The name in an entry's editor. It is read-only once a submitted record uses it. */
export function LookupNameField({
  isInUse,
  ...fieldProps
}: TextFieldProps & { isInUse: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!isInUse) return <TextField {...fieldProps} isWrapping />;
  return (
    <TextField
      {...fieldProps}
      isWrapping
      readOnly
      icon={Lock}
      hint={t('common.lookup.nameLocked')}
    />
  );
}
