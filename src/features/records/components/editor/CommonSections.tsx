import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachedFile } from '../../../../shared/domain/models';
import { AttachmentsField } from '../../../attachments';
import { MeasurementsField } from '../../../measurements';
import { formatCoordinates } from '../../domain/detailRows';
import { isPhotoMissing } from '../../domain/submissionWarnings';
import { bindField, type SectionProps } from './EditorForm';
import { FormTextField, FormTimeField } from './FormFields';
import { LocationField } from './LocationField';

/** The time, location and description, with which every Details section ends. */
export function ClosingFields({
  form,
  hasTime = true,
}: SectionProps & { hasTime?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {hasTime && (
        <FormTimeField label={t('records.fields.occurredAt')} {...bindField(form, 'occurredAt')} />
      )}
      <LocationField
        coordinatesText={formatCoordinates(form.values)}
        setFieldValue={form.setFieldValue}
      />
      <FormTextField
        multiline
        label={t('records.fields.description')}
        placeholder={t('records.editor.descriptionPlaceholder')}
        {...bindField(form, 'description')}
      />
    </>
  );
}

export function ReadingsSection({ form }: SectionProps): ReactElement {
  return (
    <MeasurementsField
      path="extra.measurements"
      measurements={form.values.extra.measurements}
      errors={form.errors.extra?.measurements}
      setFieldValue={form.setFieldValue}
    />
  );
}

export function FilesSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = form;
  const setFiles = useCallback(
    (files: AttachedFile[]) => setFieldValue('files', files),
    [setFieldValue],
  );
  return (
    <AttachmentsField
      files={values.files}
      problemFileId={values.refusal?.fileId}
      hint={isPhotoMissing(values.type, values.files) ? t('inspections.photoHint') : undefined}
      onChange={setFiles}
      onBeforePick={form.flushDraft}
      onImportingChange={form.setIsImportingFiles}
    />
  );
}
