import {
  type FormikErrors,
  type FormikHelpers,
  type FormikProps,
  getIn,
  setIn,
  useFormik,
} from 'formik';
import { useEffect, useRef } from 'react';
import type { z } from 'zod';

import { useToast } from '../feedback/ToastProvider';

interface SchemaFormOptions<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output>;
  /** Receives the schema's output. If it throws, a toast shows the cause and the values stay. */
  onSubmit: (output: Output, helpers: FormikHelpers<Values>) => void | Promise<void>;
}

function getFormErrors<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const path = issue.path.join('.');
    if (getIn(errors, path) === undefined) {
      errors = setIn(errors, path, issue.message) as FormikErrors<Values>;
    }
  }
  return errors;
}

/** A Formik form that a zod schema validates on submit, and from then on at each change. */
export function useSchemaForm<Values extends object, Output>({
  initialValues,
  schema,
  onSubmit,
}: SchemaFormOptions<Values, Output>): FormikProps<Values> {
  const toast = useToast();
  const runningSubmit = useRef<Promise<void> | null>(null);

  const submitValues = async (values: Values, helpers: FormikHelpers<Values>): Promise<void> => {
    try {
      await onSubmit(schema.parse(values), helpers);
    } catch (error) {
      toast.showError(error);
    }
  };

  const form = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    validate: values => getFormErrors(schema, values),
    // A second submit joins the first, or Formik would clear isSubmitting while that one runs.
    onSubmit: (values, helpers) => {
      runningSubmit.current ??= submitValues(values, helpers).finally(() => {
        runningSubmit.current = null;
      });
      return runningSubmit.current;
    },
  });

  const { values, validateForm } = form;
  const wasSubmitted = form.submitCount > 0;
  const validatedValues = useRef(values);
  useEffect(() => {
    if (wasSubmitted && values !== validatedValues.current) void validateForm(values);
    validatedValues.current = values;
  }, [validateForm, values, wasSubmitted]);

  return form;
}
