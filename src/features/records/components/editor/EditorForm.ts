import { type FormikErrors, getIn } from 'formik';
import type { ComponentType } from 'react';

import type { Translations } from '../../../../shared/i18n/en';
import { getFieldError } from '../../../../shared/ui';
import type { RecordFormValues, RecordSubject } from '../../domain/recordForm';

/** `value` may be a function from the current value to the next. */
export type SetFieldValue = (path: string, value: unknown) => unknown;

/**
 * What the sections of an editor receive. Every function keeps its identity, so a memoized field
 * that takes only its own value is not rendered for a keystroke in another.
 */
export interface EditorForm {
  values: RecordFormValues;
  errors: FormikErrors<RecordFormValues>;
  setFieldValue: SetFieldValue;
  changeSubject: (changes: Partial<RecordSubject>) => void;
  flushDraft: () => void;
  setIsImportingFiles: (isImporting: boolean) => void;
}

export interface SectionProps {
  form: EditorForm;
}

export type SectionName = keyof Translations['records']['sections'];

/** In the order of the form and its pills. */
export type EditorSections = Partial<Record<SectionName, ComponentType<SectionProps>>>;

export interface FieldBinding<Value = string> {
  path: string;
  value: Value;
  error?: string;
  setFieldValue: SetFieldValue;
}

export function bindField<Value = string>(form: EditorForm, path: string): FieldBinding<Value> {
  return {
    path,
    value: getIn(form.values, path) as Value,
    error: getFieldError(form.errors, path),
    setFieldValue: form.setFieldValue,
  };
}
