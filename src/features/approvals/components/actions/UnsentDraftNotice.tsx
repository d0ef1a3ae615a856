import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../../shared/application/useLocalQuery';
import { CopyableText, Section, useSheet } from '../../../../shared/ui';
import { AttachmentGallery } from '../../../attachments';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { deleteActionDrafts, listActionDrafts } from '../../infrastructure/actionDrafts';
import { DiscardSheet } from './DiscardSheet';

/** Shows a comment or a reply that the user can no longer send, because the record has moved on. */
export function UnsentDraftNotice({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const runWrite = useLocalWrite();
  const discardSheet = useSheet();
  const { data: drafts = [] } = useLocalQuery(['actionDrafts', recordId], database =>
    listActionDrafts(database, recordId),
  );
  if (drafts.length === 0) return null;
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
            deleteActionDrafts(database, recordId);
            notifyDataChanged();
          })
        }
      />
    </Section>
  );
}
