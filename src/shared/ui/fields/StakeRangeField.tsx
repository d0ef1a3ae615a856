import { type ReactElement, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import type { TextBinding } from '../forms/bindTextField';
import { Field, type FieldProps } from './Field';
import { StakeBox } from './StakeBox';

interface StakeRangeFieldProps extends Pick<FieldProps, 'warning' | 'hint'> {
  from: TextBinding & { label: string };
  to: TextBinding & { label: string };
}

export function StakeRangeField({ from, to, ...fieldProps }: StakeRangeFieldProps): ReactElement {
  const toInputRef = useRef<TextInput>(null);
  return (
    <Field error={from.error ?? to.error} {...fieldProps}>
      <View className="flex-row items-end gap-2.5">
        <Field label={from.label} className="flex-1">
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
        <Field label={to.label} className="flex-1">
          <StakeBox
            ref={toInputRef}
            label={to.label}
            value={to.value}
            onChangeText={to.onChangeText}
            hasError={Boolean(to.error)}
          />
        </Field>
      </View>
    </Field>
  );
}
