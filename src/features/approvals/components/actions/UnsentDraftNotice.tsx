import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../../shared/application/useLocalQuery';
import { Banner, CopyableText, Section, useSheet } from '../../../../shared/ui';
import { AttachmentGallery } from '../../../attachments';
import type { RecordDetail } from '../../domain/recordDetail';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { deleteUnsentValues, listUnsentValues } from '../../infrastructure/unsentActions';
import { DiscardSheet } from './DiscardSheet';

/** Points to an unsent reply. Shows a comment or a reply in full once it can no longer be sent. */
export function UnsentDraftNotice({ detail }: { detail: RecordDetail }): ReactElement | null {
  const { id: recordId, allowedActions } = detail;
  const { t } = useTranslation();
  const runWrite = useLocalWrite();
  const { openReply } = useRecordNavigation(recordId);
  const discardSheet = useSheet();
  const { data: drafts = [] } = useLocalQuery(['unsentActionValues', recordId], database =>
    listUnsentValues(database, recordId),
  );
  if (drafts.length === 0) return null;
  if (allowedActions.includes('reply')) {
    const message = t('approvals.notices.unsentReply');
    return <Banner icon={Pencil} tone="amber" message={message} onPress={openReply} />;
  }
  if (allowedActions.length > 0) return null;

  const text = drafts
    .map(draft => draft.comment)
    .join('\n\n')
    .trim();

  return (
    <Section
      title={t('approvals.notices.unsentDraft')}
      action={{ label: t('approvals.discard.action'), onPress: discardSheet.open }}
    >
      {text !== '' && <CopyableText label={t('sync.conflict.yourText')} text={text} />}
      <AttachmentGallery files={drafts.flatMap(draft => draft.files)} />
      <DiscardSheet
        sheet={discardSheet}
        onConfirm={() =>
          runWrite(({ database, notifyDataChanged }) => {
            deleteUnsentValues(database, recordId);
            notifyDataChanged();
          })
        }
      />
    </Section>
  );
}
