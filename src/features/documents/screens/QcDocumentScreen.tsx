import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '../../../shared/navigation/routes';
import { EmptyView, IconButton, QueryView, Screen, ScreenHeader } from '../../../shared/ui';
import { DocumentView } from '../components/DocumentView';
import { VolumePicker } from '../components/VolumePicker';
import { useDocumentVolume } from '../hooks/useDocumentVolume';
import type { DocumentSubject } from '../infrastructure/documentQueries';

function getSubjectKind(subject: DocumentSubject): 'summary' | 'record' | 'log' {
  if ('workItemId' in subject) return 'summary';
  return 'recordId' in subject ? 'record' : 'log';
}

export function QcDocumentScreen({
  navigation,
  route: { params },
}: MainScreenProps<'QcDocument'>): ReactElement {
  const { t } = useTranslation();
  const [volumeNumber, setVolumeNumber] = useState(1);
  const query = useDocumentVolume(params, volumeNumber);
  const content = query.data?.content;
  return (
    <Screen>
      <ScreenHeader
        title={content?.cover?.subject ?? content?.name ?? t('documents.title')}
        subtitle={content?.title}
      >
        {'workItemId' in params && (
          <IconButton
            icon={ListChecks}
            label={t('workItems.menu.open')}
            onPress={() => navigation.navigate('WorkItem', params, { pop: true })}
          />
        )}
      </ScreenHeader>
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
              <DocumentView key={JSON.stringify([params, volumeNumber])} content={volume.content} />
            </>
          ) : (
            <EmptyView
              icon={FileText}
              tone="gray"
              title={t('documents.empty.title')}
              hint={t(`documents.empty.${getSubjectKind(params)}`)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
