import type { FormikProps } from 'formik';
import { useCallback, useEffect, useState } from 'react';

import { type DraftAutosave, useDraftAutosave } from '../../../shared/application/useDraftAutosave';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { RecordContent } from '../../../shared/domain/models';
import { useSchemaForm } from '../../../shared/ui';
import type { EditorForm } from '../components/editor/EditorForm';
import type { RecordFormValues } from '../domain/recordForm';
import type { RecordDraft } from '../infrastructure/recordDrafts';
import { changeRecordSubject } from '../infrastructure/recordSubject';
import { RECORD_TYPE_DEFINITIONS } from '../types/definitions';

export interface RecordForm {
  formik: FormikProps<RecordFormValues>;
  form: EditorForm;
  /** The current values with the record's id and base version. */
  draft: RecordDraft;
  autosave: DraftAutosave;
  isImportingFiles: boolean;
}

/** The values of an open editor, with their autosave. Nothing but the user changes them. */
export function useRecordForm(
  initialDraft: RecordDraft,
  onValid: (values: RecordFormValues) => void,
): RecordForm {
  const { database } = useWorkspace();
  const [isImportingFiles, setIsImportingFiles] = useState(false);
  const formik: RecordForm['formik'] = useSchemaForm<RecordFormValues, RecordContent>({
    initialValues: initialDraft.values,
    schema: RECORD_TYPE_DEFINITIONS[initialDraft.values.type].schema,
    onSubmit: () => onValid(formik.values),
  });
  const { values, errors, setFieldValue, setValues } = formik;
  const draft = { ...initialDraft, values };
  const autosave = useDraftAutosave({ ...draft, kind: 'record', projectId: values.projectId });
  const { flushDraft } = autosave;

  // A photo or a signature cannot be typed again, so it is saved without the usual delay.
  useEffect(() => {
    flushDraft();
  }, [flushDraft, values.files.length, values.extra.signatures]);

  const changeSubject = useCallback<EditorForm['changeSubject']>(
    changes => void setValues(current => changeRecordSubject(database, current, changes)),
    [database, setValues],
  );

  return {
    formik,
    form: { values, errors, setFieldValue, changeSubject, flushDraft, setIsImportingFiles },
    draft,
    autosave,
    isImportingFiles,
  };
}
