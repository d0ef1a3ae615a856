import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useRefresh } from '../../../shared/application/useRefresh';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  ActionBar,
  Button,
  LookupEntryMenu,
  LookupEntryNotices,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SyncBanner,
} from '../../../shared/ui';
import { MissingProcessView } from '../components/MissingProcessView';
import { WorkProcessContent } from '../components/WorkProcessContent';
import { canEditWorkProcesses } from '../domain/workProcesses';
import { useWorkProcess } from '../hooks/useWorkProcess';
import { createProcessRequest } from '../infrastructure/workProcessWrites';

export function WorkProcessScreen({
  navigation,
  route,
}: MainScreenProps<'WorkProcess'>): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const refresh = useRefresh();
  const query = useWorkProcess(route.params.workProcessId);
  const name = query.data?.process?.name;

  return (
    <Screen>
      <ScreenHeader
        title={name ?? t('workProcesses.field')}
        subtitle={name && t('workProcesses.field')}
      />
      <SyncBanner />
      <QueryView query={query}>
        {({ process, isInUse }) =>
          process ? (
            <>
              <ScreenScrollView onRefresh={refresh}>
                <LookupEntryNotices entry={process} />
                <WorkProcessContent process={process} />
              </ScreenScrollView>
              {canEditWorkProcesses(project) && (
                <ActionBar>
                  <LookupEntryMenu
                    entity="workProcess"
                    entry={process}
                    isInUse={isInUse}
                    createRequest={createProcessRequest}
                  />
                  <Button
                    icon={Pencil}
                    label={t('workProcesses.edit')}
                    onPress={() => navigation.navigate('WorkProcessEditor', route.params)}
                    className="flex-1"
                  />
                </ActionBar>
              )}
            </>
          ) : (
            <MissingProcessView />
          )
        }
      </QueryView>
    </Screen>
  );
}
