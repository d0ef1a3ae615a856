import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { EmptyView, QueryView, Screen, ScreenHeader } from '../../../shared/ui';
import { AttachedPdfViewer, ShareFileButton } from '../../attachments';
import { RevisionActions } from '../components/RevisionActions';
import { RevisionReference } from '../components/RevisionLabels';
import { RevisionStatusBar } from '../components/RevisionStatusBar';
import { SupersededBanner } from '../components/SupersededBanner';
import { ViewerLayout } from '../components/ViewerLayout';
import { getDrawingFile, getSharedFileName, isCurrentRevision } from '../domain/drawingRegister';
import { listRevisionHistory } from '../infrastructure/drawingQueries';

export function DrawingViewerScreen({
  navigation,
  route,
}: MainScreenProps<'DrawingViewer'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, drawingId } = route.params;
  const query = useLocalQuery(
    ['revisionHistory', projectId, drawingId],
    database => listRevisionHistory(database, projectId, drawingId),
    { shouldKeepPreviousData: true },
  );
  const revisions = query.data ?? [];
  const drawing = revisions.find(({ id }) => id === drawingId);

  if (!drawing) {
    return (
      <Screen>
        <ScreenHeader title={t('drawings.title')} />
        <QueryView query={query}>
          {() => (
            <EmptyView
              icon={DraftingCompass}
              tone="gray"
              title={t('drawings.viewer.missing.title')}
              hint={t('drawings.viewer.missing.hint')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const file = getDrawingFile(drawing);
  const isSuperseded = drawing.status === 'superseded';
  const openRevision = (id: string): void => navigation.setParams({ drawingId: id });
  const header = (
    <>
      <ScreenHeader title={drawing.title} subtitle={<RevisionReference drawing={drawing} />}>
        <ShareFileButton file={file} fileName={getSharedFileName(drawing)} />
      </ScreenHeader>
      <RevisionStatusBar drawing={drawing} />
      {isSuperseded && (
        <SupersededBanner
          currentRevision={revisions.find(isCurrentRevision)}
          onOpenRevision={openRevision}
        />
      )}
    </>
  );
  return (
    <ViewerLayout
      header={header}
      actions={
        <RevisionActions drawing={drawing} revisions={revisions} onOpenRevision={openRevision} />
      }
    >
      <View
        className={`flex-1 overflow-hidden ${isSuperseded ? 'border-4 border-road-marking' : 'border-t border-border'}`}
      >
        <AttachedPdfViewer key={file.id} file={file} />
      </View>
    </ViewerLayout>
  );
}
