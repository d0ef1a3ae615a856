import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { Banner, CopyableText } from '../../../shared/ui';
import { LocalCopyLayout } from '../components/LocalCopyLayout';
import { MissingCopyLayout } from '../components/MissingCopyLayout';
import { RecoveryBar } from '../components/RecoveryBar';
import { getTimelineText } from '../domain/recordText';
import {
  getCopyFiles,
  getCopyLabel,
  getCopySavedAt,
  getCopyText,
  getCopyTitle,
} from '../domain/retainedCopy';
import { useCopyDeletion } from '../hooks/useCopyDeletion';
import { deleteRetainedCopy, findRetainedCopy } from '../infrastructure/retainedCopies';

export function RetainedCopyScreen({ route }: MainScreenProps<'RetainedCopy'>): ReactElement {
  const { t } = useTranslation();
  const { copyId } = route.params;
  const workspace = useWorkspace();
  const discardCopy = useCopyDeletion(database => deleteRetainedCopy(database, copyId));
  const query = useLocalQuery(['retainedCopy', copyId], () => findRetainedCopy(workspace, copyId));
  const copy = query.data;

  if (!copy) {
    return (
      <MissingCopyLayout
        query={query}
        title={t('profile.item.uploadedTitle')}
        hint={t('profile.item.uploadedHint')}
      />
    );
  }
  return (
    <LocalCopyLayout
      projectId={copy.projectId}
      label={getCopyLabel(copy)}
      title={getCopyTitle(copy)}
      savedAt={getCopySavedAt(copy)}
      notice={
        <Banner
          icon={DatabaseBackup}
          tone="amber"
          title={t('profile.retained.cause')}
          message={t(`profile.retained.copyAdvice.${copy.status}`)}
        />
      }
      text={getCopyText(copy)}
      files={getCopyFiles(copy)}
      onDiscard={discardCopy}
      footer={<RecoveryBar copy={copy} />}
    >
      {copy.entity === 'record' && (
        <CopyableText label={t('profile.retained.timeline')} text={getTimelineText(copy.data)} />
      )}
    </LocalCopyLayout>
  );
}
