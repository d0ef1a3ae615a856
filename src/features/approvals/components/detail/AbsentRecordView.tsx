import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../../../shared/application/useRefresh';
import { EmptyView } from '../../../../shared/ui';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';

interface AbsentRecordViewProps {
  recordId: string;
  reason: 'draft' | 'missing';
}

export function AbsentRecordView({ recordId, reason }: AbsentRecordViewProps): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { openEditor } = useRecordNavigation(recordId);
  const isDraft = reason === 'draft';

  return (
    <EmptyView
      icon={isDraft ? Pencil : CloudDownload}
      tone="gray"
      title={t(`approvals.absent.${reason}.title`)}
      hint={t(`approvals.absent.${reason}.hint`)}
      action={{
        label: t(`approvals.absent.${reason}.action`),
        onPress: isDraft ? openEditor : () => void refresh(),
      }}
    />
  );
}
