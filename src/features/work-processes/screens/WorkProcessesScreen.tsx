import LibraryBig from 'lucide-react-native/icons/library-big';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  EmptyView,
  FloatingButton,
  LookupList,
  MenuSheet,
  QueryView,
  Screen,
  ScreenHeader,
  SyncBanner,
  useSheet,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { canEditWorkProcesses, describeProcess } from '../domain/workProcesses';
import { useWorkProcesses } from '../hooks/useWorkProcesses';

export function WorkProcessesScreen({
  navigation,
  route: { params },
}: MainScreenProps<'WorkProcesses'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = canEditWorkProcesses(useCurrentProject());
  const query = useWorkProcesses();
  const creationSheet = useSheet();
  const count = query.data?.length ?? 0;
  const libraryAction = {
    icon: LibraryBig,
    label: t('workProcesses.creation.fromLibrary'),
    onPress: () => navigation.navigate('StarterProcesses', params),
  };
  const blankAction = {
    icon: PenLine,
    label: t('workProcesses.creation.blank'),
    onPress: () => navigation.navigate('WorkProcessEditor', params),
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('workProcesses.title')}
        subtitle={count > 0 && t('workProcesses.processCount', { count })}
      />
      <SyncBanner />
      <QueryView query={query}>
        {processes =>
          processes.length === 0 ? (
            <DownloadGate>
              <EmptyView
                icon={Workflow}
                title={t('workProcesses.empty.title')}
                hint={t('workProcesses.empty.hint')}
                action={canEdit ? libraryAction : undefined}
                secondaryAction={canEdit ? blankAction : undefined}
              />
            </DownloadGate>
          ) : (
            <LookupList
              entries={processes}
              icon={Workflow}
              searchLabel={t('workProcesses.search')}
              describeEntry={describeProcess}
              hasFloatingButton={canEdit}
              onPress={({ id }) =>
                navigation.navigate('WorkProcess', { ...params, workProcessId: id })
              }
            />
          )
        }
      </QueryView>
      {canEdit && count > 0 && (
        <FloatingButton
          icon={Plus}
          label={t('workProcesses.create')}
          onPress={creationSheet.open}
        />
      )}
      <MenuSheet
        isVisible={creationSheet.isVisible}
        onClose={creationSheet.close}
        title={t('workProcesses.create')}
        actions={[
          { ...libraryAction, description: t('workProcesses.creation.fromLibraryHint') },
          { ...blankAction, description: t('workProcesses.creation.blankHint') },
        ]}
      />
    </Screen>
  );
}
