import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useBaseInputProps } from './useBaseInputProps';

interface NumberCellProps extends Omit<TextInputProps, 'style' | 'className'> {
  /** Read by screen readers. */
  label: string;
  value: string;
  isActive: boolean;
  hasError: boolean;
  /** The number is valid, but breaks a limit. */
  isFlagged: boolean;
  ref?: Ref<TextInput>;
}

function getBorderClassName({ value, isActive, hasError }: NumberCellProps): string {
  if (hasError) return 'border-solid border-red-solid';
  if (isActive) return 'border-solid border-blue-solid';
  return value === '' ? 'border-dashed border-control-border' : 'border-solid border-transparent';
}

/** A compact input for one number of a grid. Its return key keeps the keyboard open. */
export function NumberCell(props: NumberCellProps): ReactElement {
  const { label, isActive, hasError, isFlagged, ...inputProps } = props;
  const baseProps = useBaseInputProps('next');
  const fillClassName = inputProps.value === '' || hasError ? 'bg-card' : 'bg-muted';
  return (
    <TextInput
      aria-label={label}
      keyboardType="numeric"
      submitBehavior="submit"
      className={`min-h-touch w-full rounded-[10px] border-[1.5px] p-0 font-mono text-[15px] font-medium ${getBorderClassName(props)} ${isFlagged ? 'bg-red-fill text-red' : `${fillClassName} text-foreground`}`}
      style={styles.input}
      {...baseProps}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { outlineStyle: 'solid', outlineWidth: 0, textAlign: 'center' },
});
