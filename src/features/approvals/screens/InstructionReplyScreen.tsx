import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '../../../shared/navigation/routes';
import { NotAllowedView, QueryView, Screen, ScreenHeader } from '../../../shared/ui';
import { AbsentRecordView } from '../components/detail/AbsentRecordView';
import { ReplyEditor } from '../components/ReplyEditor';
import { useRecordDetail } from '../hooks/useRecordDetail';

export function InstructionReplyScreen({
  route,
}: MainScreenProps<'InstructionReply'>): ReactElement {
  const { t } = useTranslation();
  const { recordId } = route.params;
  const query = useRecordDetail(recordId);
  const detail = typeof query.data === 'object' ? query.data : null;
  // Once open, the editor stays even if the instruction changes, so that the text stays in view.
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditing && detail?.allowedActions.includes('reply')) setIsEditing(true);

  if (isEditing && detail?.record?.type === 'instruction') {
    const refusal = detail.outboxItem?.state === 'failed' ? detail.outboxItem.lastError : null;
    return <ReplyEditor record={detail.record} refusal={refusal} />;
  }
  return (
    <Screen>
      <ScreenHeader variant="editor" title={t('approvals.actions.reply.action')} />
      <QueryView query={query}>
        {result =>
          typeof result === 'string' ? (
            <AbsentRecordView recordId={recordId} reason={result} />
          ) : (
            <NotAllowedView hint={t('approvals.reply.notAllowed')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
