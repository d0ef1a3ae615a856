import type { FormikProps } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { bindTextField, Field, TextBox } from '../../../shared/ui';
import type { DrawingFormValues } from '../domain/drawingForm';

const CODE_INPUT_PROPS = {
  isMonospaced: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

interface RevisionFieldsProps {
  form: FormikProps<DrawingFormValues>;
  onSubmitEditing: () => void;
}

/** The drawing number beside the shorter revision. Their errors span the width of both. */
export function RevisionFields({ form, onSubmitEditing }: RevisionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const revisionInputRef = useRef<TextInput>(null);
  const { error: numberError, ...numberProps } = bindTextField(form, 'number');
  const { error: revisionError, ...revisionProps } = bindTextField(form, 'revision');
  const errors = [numberError, revisionError].filter(error => error !== undefined);
  return (
    <Field error={errors.length > 0 ? errors.join('\n') : undefined}>
      <View className="flex-row items-end gap-2.5">
        <Field label={t('drawings.fields.number')} className="flex-1">
          <TextBox
            {...CODE_INPUT_PROPS}
            {...numberProps}
            label={t('drawings.fields.number')}
            hasError={numberError !== undefined}
            onSubmitEditing={() => revisionInputRef.current?.focus()}
          />
        </Field>
        <Field label={t('drawings.fields.revision')} className="w-28">
          <TextBox
            {...CODE_INPUT_PROPS}
            {...revisionProps}
            ref={revisionInputRef}
            label={t('drawings.fields.revision')}
            hasError={revisionError !== undefined}
            onSubmitEditing={onSubmitEditing}
          />
        </Field>
      </View>
    </Field>
  );
}
