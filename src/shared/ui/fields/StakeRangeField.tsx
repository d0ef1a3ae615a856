import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { TextBinding } from '../forms/bindTextField';
import { Field, type FieldProps } from './Field';
import { FieldRow } from './FieldRow';
import { StakeBox } from './StakeBox';

interface StakeRangeFieldProps extends Pick<FieldProps, 'warning' | 'hint'> {
  from: TextBinding & { label: string };
  to: TextBinding & { label: string };
}

export function StakeRangeField({ from, to, ...fieldProps }: StakeRangeFieldProps): ReactElement {
  const toInputRef = useRef<TextInput>(null);
  return (
    <Field error={from.error ?? to.error} {...fieldProps}>
      <FieldRow>
        <Field label={from.label}>
          <StakeBox
            label={from.label}
            value={from.value}
            onChangeText={from.onChangeText}
            hasError={Boolean(from.error)}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => toInputRef.current?.focus()}
          />
        </Field>
        <Field label={to.label}>
          <StakeBox
            ref={toInputRef}
            label={to.label}
            value={to.value}
            onChangeText={to.onChangeText}
            hasError={Boolean(to.error)}
          />
        </Field>
      </FieldRow>
    </Field>
  );
}
