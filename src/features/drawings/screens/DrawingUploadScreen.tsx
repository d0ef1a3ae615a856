import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { NotAllowedView, QueryView, Screen, ScreenHeader, SyncBanner } from '../../../shared/ui';
import { DrawingUploadForm } from '../components/DrawingUploadForm';
import { getDrawingFormValues } from '../domain/drawingForm';
import { canUploadDrawings } from '../domain/drawingRegister';
import { findRefusedUpload, listRevisions } from '../infrastructure/drawingQueries';

export function DrawingUploadScreen({ route }: MainScreenProps<'DrawingUpload'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, supersededDrawingId, refusedDrawingId, folder = '' } = route.params;
  const project = useCurrentProject();
  const query = useLocalQuery(['drawingUpload', projectId, refusedDrawingId], database => ({
    register: listRevisions(database, projectId),
    refusedValues: refusedDrawingId ? findRefusedUpload(database, refusedDrawingId) : null,
  }));

  return (
    <Screen>
      <ScreenHeader
        variant="editor"
        title={t(
          supersededDrawingId ? 'drawings.upload.newRevision' : 'drawings.upload.newDrawing',
        )}
        subtitle={project.name}
      />
      <SyncBanner />
      {canUploadDrawings(project) ? (
        <QueryView query={query}>
          {({ register, refusedValues }) => (
            <DrawingUploadForm
              register={register}
              refusedDrawingId={refusedDrawingId}
              initialValues={
                refusedValues ??
                getDrawingFormValues(
                  register.find(({ id }) => id === supersededDrawingId),
                  folder,
                )
              }
            />
          )}
        </QueryView>
      ) : (
        <NotAllowedView
          hint={t(project.archived ? 'errors.project_archived' : 'drawings.upload.adminOnly')}
        />
      )}
    </Screen>
  );
}
