import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleSign } from '../../domain/decimals';
import { Text } from '../primitives/Text';
import { InputKey } from './InputKey';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  /** The text as typed. `decimalSchema` converts it to a number. */
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  /** Adds a sign key, since the decimal pad has no minus. */
  isSigned?: boolean;
}

export function NumberField({
  unit,
  isSigned = true,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isMonospaced
      keyboardType="decimal-pad"
      returnKeyType="done"
      trailing={
        <>
          {unit ? <Text variant="secondary">{unit}</Text> : null}
          {isSigned && (
            <InputKey
              icon={Diff}
              label={t('common.toggleSign')}
              onPress={() => fieldProps.onChangeText(toggleSign(fieldProps.value))}
            />
          )}
        </>
      }
      {...fieldProps}
    />
  );
}
