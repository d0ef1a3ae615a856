import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { AttachedFile } from '../../../shared/domain/models';
import {
  ActionBar,
  Banner,
  bindTextField,
  Button,
  ConfirmSheet,
  FormScrollView,
  getFieldError,
  ListCard,
  TextField,
  UnsavedChangesGuard,
} from '../../../shared/ui';
import { applyPickedFile } from '../domain/drawingForm';
import { type DrawingUploadOptions, useDrawingUpload } from '../hooks/useDrawingUpload';
import { DrawingFileField } from './DrawingFileField';
import { DrawingUploadProgress } from './DrawingUploadProgress';
import { FolderField } from './FolderField';
import { RevisionFields } from './RevisionFields';
import { RevisionRow } from './RevisionRow';

export function DrawingUploadForm(options: DrawingUploadOptions): ReactElement {
  const { t } = useTranslation();
  const { drawingId, form, supersededRevision, confirmSheet } = useDrawingUpload(options);
  const { file, revision } = form.values;
  const titleInputRef = useRef<TextInput>(null);

  const changeFile = (pickedFile: AttachedFile | null): void => {
    const isNewDrawing = form.initialValues.number === '';
    if (isNewDrawing) void form.setValues(values => applyPickedFile(values, pickedFile));
    else void form.setFieldValue('file', pickedFile);
  };

  return (
    <>
      <FormScrollView form={form}>
        <DrawingFileField
          file={file}
          error={getFieldError(form.errors, 'file')}
          onChange={changeFile}
        />
        <RevisionFields form={form} onSubmitEditing={() => titleInputRef.current?.focus()} />
        {supersededRevision && (
          <Banner
            icon={RotateCcwClock}
            tone="amber"
            title={t('drawings.upload.supersedes', { revision: supersededRevision.revision })}
            message={t('drawings.upload.supersedesDetail', {
              number: supersededRevision.number,
              title: supersededRevision.title,
            })}
          />
        )}
        <TextField
          ref={titleInputRef}
          isWrapping
          label={t('drawings.fields.title')}
          placeholder={t('drawings.fields.titlePlaceholder')}
          {...bindTextField(form, 'title')}
        />
        <FolderField {...bindTextField(form, 'folder')} />
      </FormScrollView>
      {file && (
        <DrawingUploadProgress
          drawingId={drawingId}
          sizeBytes={file.sizeBytes}
          className="px-gutter py-3"
        />
      )}
      <ActionBar>
        <Button
          icon={Upload}
          label={t('drawings.upload.action')}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedChangesGuard form={form} />
      {supersededRevision && (
        <ConfirmSheet
          {...confirmSheet}
          icon={RotateCcwClock}
          title={t('drawings.upload.confirm.title', { revision: supersededRevision.revision })}
          message={t('drawings.upload.confirm.message', {
            revision: revision.trim(),
            number: supersededRevision.number,
          })}
          confirmLabel={t('drawings.upload.confirm.action')}
        >
          <ListCard>
            <RevisionRow drawing={supersededRevision} />
          </ListCard>
        </ConfirmSheet>
      )}
    </>
  );
}
