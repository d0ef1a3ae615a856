import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import { type ButtonAction, Card, Section } from '../../../shared/ui';
import { TransferProgress } from '../../attachments';
import { getDrawingFile, getFolderLabel, isCurrentRevision } from '../domain/drawingRegister';
import type { OfflineSaving } from '../hooks/useOfflineSaving';
import type { ListedRevision } from '../infrastructure/drawingQueries';

interface FolderHeadingProps extends OfflineSaving {
  folderName: string;
  revisions: ListedRevision[];
}

/** Names the open folder, and offers to download its current revisions that the phone lacks. */
export function FolderHeading({
  folderName,
  revisions,
  progress,
  startSaving,
  stopSaving,
}: FolderHeadingProps): ReactElement {
  const { t } = useTranslation();
  const label = getFolderLabel(folderName);
  const currentRevisions = revisions.filter(isCurrentRevision);
  const unsavedFiles = currentRevisions.filter(drawing => !drawing.isSaved).map(getDrawingFile);

  if (progress) {
    const { fileNumber, fileCount, receivedBytes, totalBytes } = progress;
    return (
      <Section title={label} action={{ label: t('drawings.offline.stop'), onPress: stopSaving }}>
        <Card className="mb-3">
          <TransferProgress
            label={t('drawings.offline.saving', { number: fileNumber, drawingCount: fileCount })}
            fraction={receivedBytes / totalBytes}
            sizeBytes={totalBytes}
          />
        </Card>
      </Section>
    );
  }
  if (unsavedFiles.length > 0) {
    const action: ButtonAction = {
      label: t('drawings.offline.save'),
      onPress: () => startSaving(unsavedFiles),
    };
    return <Section title={label} action={action} />;
  }
  return (
    <Section title={joinParts(label, currentRevisions.length > 0 && t('drawings.offline.saved'))} />
  );
}
