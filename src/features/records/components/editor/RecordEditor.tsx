import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeError } from '../../../../shared/i18n/describeError';
import {
  ActionBar,
  Banner,
  Button,
  ConflictSheet,
  OUTBOX_STATE_STYLES,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
  useAutosaveText,
} from '../../../../shared/ui';
import { type RecordEditorOptions, useRecordEditor } from '../../hooks/useRecordEditor';
import { RECORD_TYPE_DEFINITIONS } from '../../types/definitions';
import { CorrectionNotices } from './CorrectionNotices';
import { DiscardButton } from './DiscardButton';
import { SectionedForm } from './SectionedForm';
import { SUBMISSION_ICONS, SubmitSheet } from './SubmitSheet';

export function RecordEditor(options: RecordEditorOptions): ReactElement {
  const { t } = useTranslation();
  const editor = useRecordEditor(options);
  const { form, formik, autosave, conflict, submissionKind } = editor;
  const { record, draft } = options.state;
  const { type, refusal } = form.values;
  const autosaveText = useAutosaveText(autosave);
  const title = record
    ? t('records.editor.editTitle', { serialNo: record.serialNo })
    : t(`records.types.${type}.newTitle`);

  return (
    <Screen>
      <ScreenHeader variant="editor" title={title} subtitle={autosaveText}>
        {(draft !== null || autosave.savedAt !== null) && (
          <DiscardButton
            kind={editor.discardKind}
            isDisabled={editor.isImportingFiles}
            onConfirm={editor.discardAndClose}
          />
        )}
      </ScreenHeader>
      {autosave.saveError && (
        <View className="px-gutter pb-2">
          <Banner icon={CircleAlert} tone="red" message={describeError(autosave.saveError)} />
        </View>
      )}
      {conflict.hasConflict && (
        <View className="px-gutter pb-2">
          <Banner
            {...OUTBOX_STATE_STYLES.conflict}
            title={t('records.editor.conflictTitle')}
            message={t('records.editor.conflictNotice')}
            onPress={conflict.openSheet}
          />
        </View>
      )}
      <SectionedForm
        form={form}
        sections={RECORD_TYPE_DEFINITIONS[type].sections}
        submitState={formik}
        notices={<CorrectionNotices record={record} refusal={refusal} />}
      />
      <ActionBar>
        <Button
          variant="secondary"
          className="grow"
          label={t('records.editor.saveDraft')}
          isDisabled={editor.isImportingFiles}
          onPress={editor.saveAndClose}
        />
        <Button
          className="shrink grow"
          // With an icon, "Save as final" wraps on a narrow phone.
          icon={submissionKind === 'finalize' ? undefined : SUBMISSION_ICONS[submissionKind]}
          label={t(`records.submission.${submissionKind}.action`)}
          isLoading={editor.isImportingFiles}
          onPress={conflict.hasConflict ? conflict.openSheet : formik.handleSubmit}
        />
      </ActionBar>
      <SubmitSheet
        form={form}
        sheet={editor.submitSheet}
        kind={submissionKind}
        warnings={editor.warnings}
        onConfirm={editor.submitAndClose}
      />
      <ConflictSheet {...conflict.sheet} />
      <UnsavedChangesGuard
        form={{ dirty: autosave.saveError !== null, isSubmitting: editor.isClosing }}
      />
    </Screen>
  );
}
