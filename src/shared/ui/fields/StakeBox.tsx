import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { InputKey } from './InputKey';
import { maskStakeText } from './maskStakeText';
import { TextBox, type TextBoxProps } from './TextBox';

const KILOMETERS_ONLY_PATTERN = /^K\d+$/;

interface StakeBoxProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: RefObject<TextInput | null>;
}

/** One stake on the number pad. A `+` key appears once the kilometers are typed. */
export function StakeBox({ value, onChangeText, ref, ...boxProps }: StakeBoxProps): ReactElement {
  const { t } = useTranslation();
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;

  const appendPlus = (): void => {
    onChangeText(`${value}+`);
    inputRef.current?.focus();
  };

  return (
    <TextBox
      ref={inputRef}
      isMonospaced
      keyboardType="decimal-pad"
      returnKeyType="done"
      autoCorrect={false}
      placeholder="K__+___"
      value={value}
      onChangeText={text => onChangeText(maskStakeText(text))}
      trailing={
        KILOMETERS_ONLY_PATTERN.test(value) && (
          <InputKey icon={Plus} label={t('common.addPlus')} onPress={appendPlus} />
        )
      }
      {...boxProps}
    />
  );
}
