import { type ComponentProps, memo, type ReactElement } from 'react';

import { DateTimeField, TextField, type TextFieldProps } from '../../../../shared/ui';
import type { FieldBinding } from './EditorForm';

export const FormTextField = memo(function FormTextField({
  path,
  setFieldValue,
  ...fieldProps
}: TextFieldProps & FieldBinding): ReactElement {
  return <TextField {...fieldProps} onChangeText={text => setFieldValue(path, text)} />;
});

type FormTimeFieldProps = Omit<ComponentProps<typeof DateTimeField>, 'mode' | 'onChange'> &
  FieldBinding<string | null>;

export const FormTimeField = memo(function FormTimeField({
  path,
  setFieldValue,
  ...fieldProps
}: FormTimeFieldProps): ReactElement {
  return (
    <DateTimeField
      {...fieldProps}
      mode="datetime"
      onChange={timestamp => setFieldValue(path, timestamp)}
    />
  );
});
