import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, InputKey, Section, TextField } from '../../../shared/ui';

interface TextListSectionProps {
  path: 'checkpoints' | 'parameterNames';
  texts: string[];
  errors: string | string[] | undefined;
  setFieldValue: (path: string, texts: string[]) => unknown;
}

/** Rows of text that always end in an empty one. Pasted lines become a row each. */
export const TextListSection = memo(function TextListSection({
  path,
  texts,
  errors,
  setFieldValue,
}: TextListSectionProps): ReactElement {
  const { t } = useTranslation();
  const rows = texts.at(-1) === '' ? texts : [...texts, ''];
  const replaceRow = (index: number, newRows: string[]): void => {
    setFieldValue(path, [...rows.slice(0, index), ...newRows, ...rows.slice(index + 1)]);
  };

  return (
    <Section title={t(`workProcesses.${path}.title`)}>
      <Field
        error={typeof errors === 'string' ? errors : undefined}
        hint={t(`workProcesses.${path}.hint`)}
      >
        <View className="gap-2">
          {rows.map((text, index) => {
            const isLast = index === rows.length - 1;
            const number = index + 1;
            return (
              <TextField
                key={index}
                isLabelHidden
                isWrapping
                shouldKeepLineBreaks
                label={t(`workProcesses.${path}.row`, { number })}
                placeholder={t(`workProcesses.${path}.add`)}
                value={text}
                error={Array.isArray(errors) ? errors[index] : undefined}
                onChangeText={newText => replaceRow(index, newText.split(/[\r\n]+/))}
                trailing={
                  !isLast && (
                    <InputKey
                      icon={X}
                      label={t(`workProcesses.${path}.remove`, { number })}
                      onPress={() => replaceRow(index, [])}
                    />
                  )
                }
              />
            );
          })}
        </View>
      </Field>
    </Section>
  );
});
