import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordOfType } from '../../../shared/domain/models';
import { describeError, describeFailure } from '../../../shared/i18n/describeError';
import type { OutboxFailure } from '../../../shared/infrastructure/outbox/operations';
import {
  ActionBar,
  Banner,
  bindTextField,
  Button,
  FormScrollView,
  getFieldError,
  OUTBOX_STATE_STYLES,
  Screen,
  ScreenHeader,
  SyncBanner,
  TextField,
  UnsavedChangesGuard,
  useAutosaveText,
} from '../../../shared/ui';
import { AttachmentsField } from '../../attachments';
import { getFreeAttachmentCount } from '../domain/actionRules';
import { useActionForm } from '../hooks/useActionForm';
import { RequirementCard } from './detail/RequirementCard';
import { ReasonBanner, ScheduleBanner } from './detail/StatusNotices';

interface ReplyEditorProps {
  record: RecordOfType<'instruction'>;
  /** Why the server refused the previous attempt. */
  refusal: OutboxFailure | null;
}

export function ReplyEditor({ record, refusal }: ReplyEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isImporting, setIsImporting] = useState(false);
  const { form, autosave, isOutdated, storageError } = useActionForm({
    record,
    action: 'reply',
    onSent: navigation.goBack,
  });
  const autosaveText = useAutosaveText(autosave);

  return (
    <Screen>
      <ScreenHeader
        variant="editor"
        title={t('approvals.reply.title', { serialNo: record.serialNo })}
        subtitle={autosaveText}
      />
      <SyncBanner />
      <FormScrollView form={form}>
        {refusal && (
          <Banner
            {...OUTBOX_STATE_STYLES.failed}
            title={t('records.editor.refused')}
            message={describeFailure(refusal.code)}
          />
        )}
        <ScheduleBanner record={record} />
        <ReasonBanner record={record} />
        <RequirementCard content={record} files={[]} />
        <TextField
          multiline
          label={t('approvals.reply.text')}
          placeholder={t('approvals.reply.placeholder')}
          {...bindTextField(form, 'comment')}
        />
        <AttachmentsField
          files={form.values.files}
          maxCount={getFreeAttachmentCount(record)}
          canAddPdfs={false}
          problemFileId={refusal?.fileId}
          error={getFieldError(form.errors, 'files')}
          onChange={files => void form.setFieldValue('files', files)}
          onBeforePick={autosave.flushDraft}
          onImportingChange={setIsImporting}
        />
      </FormScrollView>
      <ActionBar>
        <View className="flex-1 gap-2.5">
          {storageError && (
            <Banner icon={CircleAlert} tone="red" message={describeError(storageError)} />
          )}
          {isOutdated ? (
            <>
              <Banner
                {...OUTBOX_STATE_STYLES.conflict}
                title={t('records.editor.conflictTitle')}
                message={t('approvals.reply.outdated')}
              />
              <Button label={t('approvals.outdated.review')} onPress={navigation.goBack} />
            </>
          ) : (
            <Button
              icon={Send}
              label={t('approvals.reply.send')}
              isLoading={isImporting}
              onPress={form.handleSubmit}
            />
          )}
        </View>
      </ActionBar>
      <UnsavedChangesGuard
        form={{ dirty: autosave.saveError !== null, isSubmitting: form.isSubmitting }}
      />
    </Screen>
  );
}
