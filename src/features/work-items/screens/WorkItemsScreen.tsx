import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  type ButtonAction,
  EmptyView,
  FloatingButton,
  NotAllowedView,
  Screen,
  ScreenHeader,
  SyncBanner,
  TextButton,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { WorkItemTree } from '../components/WorkItemTree';
import { useWorkItemBrowser } from '../hooks/useWorkItemBrowser';

export function WorkItemsScreen({ navigation }: MainScreenProps<'WorkItems'>): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const browser = useWorkItemBrowser({ shouldIncludeArchived: true });
  const canImport = project.role === 'admin' && !project.archived;
  const importAction: ButtonAction = {
    icon: FileSpreadsheet,
    label: t('workItemImport.open'),
    onPress: () => navigation.navigate('WorkItemImport', { projectId: project.id }),
  };
  const header = (
    <ScreenHeader title={t('workItems.title')} subtitle={project.name}>
      {canImport && (
        <TextButton {...importAction} label={t('workItemImport.openShort')} className="px-2" />
      )}
    </ScreenHeader>
  );
  const addAction: ButtonAction = {
    icon: Plus,
    label: t('workItems.add.unit'),
    onPress: () =>
      navigation.navigate('WorkItemEditor', {
        projectId: project.id,
        parentId: null,
        level: 'unit',
      }),
  };

  if (project.role !== 'admin') {
    return (
      <Screen>
        {header}
        <NotAllowedView hint={t('workItems.adminOnly')} />
      </Screen>
    );
  }
  return (
    <Screen>
      {header}
      <SyncBanner />
      {browser.isTreeEmpty ? (
        <DownloadGate>
          <EmptyView
            icon={ListTree}
            title={t('workItems.empty.title')}
            hint={t('workItems.empty.hint')}
            action={project.archived ? undefined : addAction}
            secondaryAction={canImport ? importAction : undefined}
          />
        </DownloadGate>
      ) : (
        <>
          <WorkItemTree browser={browser} />
          {!project.archived && <FloatingButton {...addAction} />}
        </>
      )}
    </Screen>
  );
}
