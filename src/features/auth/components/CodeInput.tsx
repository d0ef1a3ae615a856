import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Field, Text, useActiveColorScheme } from '../../../shared/ui';
import { CODE_LENGTH } from '../domain/signInCode';

interface CodeInputProps {
  code: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** Draws a box per digit below one input, which receives typing, pasting and autofill. */
export function CodeInput({ code, error, onChangeText }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);

  const getBorderClassName = (index: number): string => {
    const isActive = isFocused && index === code.length;
    const color = isActive ? 'border-blue-solid' : 'border-control-border';
    return `${isActive ? 'border-2' : 'border'} ${error ? 'border-red-solid' : color}`;
  };

  return (
    <Field error={error}>
      <View className="max-w-96">
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-[60px] flex-1 items-center justify-center rounded-input bg-card ${getBorderClassName(index)}`}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          keyboardType="number-pad"
          keyboardAppearance={colorScheme}
          value={code}
          selection={{ start: code.length, end: code.length }}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // iOS delivers no touch, and so offers no Paste, to a view with an opacity of 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
