import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { Banner, NotAllowedView, Screen, ScreenHeader, SyncBanner } from '../../../shared/ui';
import { ImportSteps } from '../components/import/ImportSteps';

export function WorkItemImportScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const isOffline = useSyncStatus('isOffline');
  const header = <ScreenHeader title={t('workItemImport.title')} subtitle={project.name} />;

  if (project.role !== 'admin' || project.archived) {
    return (
      <Screen>
        {header}
        <NotAllowedView
          hint={t(project.archived ? 'errors.project_archived' : 'workItems.adminOnly')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {header}
      {isOffline ? (
        <View className="px-gutter pb-2">
          <Banner
            icon={CloudOff}
            tone="gray"
            title={t('sync.offline.title')}
            message={t('workItemImport.offline')}
          />
        </View>
      ) : (
        <SyncBanner />
      )}
      <ImportSteps projectId={project.id} />
    </Screen>
  );
}
