import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps extends Omit<FieldProps, 'label'>, Omit<TextBoxProps, 'hasError'> {
  /** For a row of a list, where a placeholder or a column heading names the field. */
  isLabelHidden?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  warning,
  hint,
  className,
  ...boxProps
}: TextFieldProps): ReactElement {
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={error}
      warning={warning}
      hint={hint}
      className={className}
    >
      <TextBox label={label} hasError={Boolean(error)} {...boxProps} />
    </Field>
  );
}
