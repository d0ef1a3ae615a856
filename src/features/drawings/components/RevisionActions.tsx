import { useNavigation } from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { joinParts } from '../../../shared/domain/joinParts';
import { Button, ListCard, Sheet, useSheet } from '../../../shared/ui';
import { canUploadDrawings, type DrawingRevision } from '../domain/drawingRegister';
import { RevisionRow } from './RevisionRow';

interface RevisionActionsProps {
  drawing: DrawingRevision;
  /** Newest first. */
  revisions: DrawingRevision[];
  onOpenRevision: (drawingId: string) => void;
}

export function RevisionActions({
  drawing,
  revisions,
  onOpenRevision,
}: RevisionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const sheet = useSheet();
  const canUpload = canUploadDrawings(project);
  const latestRevision = revisions.find(({ outboxState }) => outboxState !== 'failed') ?? drawing;
  return (
    <>
      <Button
        variant="secondary"
        icon={canUpload ? undefined : RotateCcwClock}
        label={t('drawings.viewer.revisions', { count: revisions.length })}
        onPress={sheet.open}
        className="shrink grow"
      />
      {canUpload && (
        <Button
          label={t('drawings.upload.newRevision')}
          onPress={() =>
            navigation.navigate('DrawingUpload', {
              projectId: project.id,
              supersededDrawingId: latestRevision.id,
            })
          }
          className="shrink grow"
        />
      )}
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('drawings.viewer.history')}
        message={joinParts(drawing.number, drawing.title)}
      >
        <ListCard>
          {revisions.map(revision => (
            <RevisionRow
              key={revision.id}
              drawing={revision}
              onPress={() => {
                onOpenRevision(revision.id);
                sheet.close();
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
