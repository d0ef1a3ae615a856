import { type FormikProps, getIn } from 'formik';

export interface TextBinding {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

/** Returns the message at `path`, such as `title` or `checkpoints.2.label`. */
export function getFieldError(errors: unknown, path: string): string | undefined {
  const error: unknown = getIn(errors, path);
  return typeof error === 'string' ? error : undefined;
}

/** Returns the props that connect a text input to the form value at `path`. */
export function bindTextField<Values>(form: FormikProps<Values>, path: string): TextBinding {
  return {
    value: getIn(form.values, path) as string,
    onChangeText: text => void form.setFieldValue(path, text),
    error: getFieldError(form.errors, path),
  };
}
