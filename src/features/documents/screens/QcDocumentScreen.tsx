import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '../../../shared/navigation/routes';
import { EmptyView, QueryView, Screen, ScreenHeader } from '../../../shared/ui';
import { DocumentView } from '../components/DocumentView';
import { VolumePicker } from '../components/VolumePicker';
import { useDocumentVolume } from '../hooks/useDocumentVolume';
import type { DocumentSubject } from '../infrastructure/documentQueries';

function getSubjectKind(subject: DocumentSubject): 'summary' | 'record' | 'log' {
  if ('workItemId' in subject) return 'summary';
  return 'recordId' in subject ? 'record' : 'log';
}

export function QcDocumentScreen({ route }: MainScreenProps<'QcDocument'>): ReactElement {
  const { t } = useTranslation();
  const [volumeNumber, setVolumeNumber] = useState(1);
  const query = useDocumentVolume(route.params, volumeNumber);
  const content = query.data?.content;
  return (
    <Screen>
      <ScreenHeader title={content?.name ?? t('documents.title')} subtitle={content?.title} />
      <QueryView query={query}>
        {volume =>
          volume ? (
            <>
              {volume.volumeCount > 1 && (
                <VolumePicker
                  volumeNumber={volumeNumber}
                  volumeCount={volume.volumeCount}
                  onSelect={setVolumeNumber}
                />
              )}
              <DocumentView
                key={JSON.stringify([route.params, volumeNumber])}
                content={volume.content}
              />
            </>
          ) : (
            <EmptyView
              icon={FileText}
              tone="gray"
              title={t('documents.empty.title')}
              hint={t(`documents.empty.${getSubjectKind(route.params)}`)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
