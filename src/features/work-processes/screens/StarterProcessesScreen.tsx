import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { WorkProcess } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  Banner,
  IconTile,
  ListCard,
  ListRow,
  NotAllowedView,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../../shared/ui';
import { STARTER_ICONS } from '../components/starterIcons';
import { getStarterProcess, STARTER_KEYS, type StarterKey } from '../domain/starterProcesses';
import { canEditWorkProcesses, describeProcess } from '../domain/workProcesses';
import { useWorkProcesses } from '../hooks/useWorkProcesses';

export function StarterProcessesScreen({
  navigation,
  route: { params },
}: MainScreenProps<'StarterProcesses'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = canEditWorkProcesses(useCurrentProject());
  const query = useWorkProcesses();

  const renderStarter = (starterKey: StarterKey, processes: WorkProcess[]): ReactElement => {
    const starter = getStarterProcess(starterKey);
    const addedProcess = processes.find(process => isSameName(process.name, starter.name));
    return addedProcess ? (
      <ListRow
        key={starterKey}
        leading={<IconTile icon={Check} tone="green" />}
        title={starter.name}
        subtitle={t('workProcesses.library.added')}
        onPress={() =>
          navigation.navigate('WorkProcess', { ...params, workProcessId: addedProcess.id })
        }
      />
    ) : (
      <ListRow
        key={starterKey}
        leading={<IconTile icon={STARTER_ICONS[starterKey]} />}
        title={starter.name}
        subtitle={describeProcess(starter)}
        onPress={() => navigation.navigate('WorkProcessEditor', { ...params, starterKey })}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('workProcesses.library.title')}
        subtitle={t('workProcesses.library.subtitle')}
      />
      {canEdit ? (
        <QueryView query={query}>
          {processes => (
            <ScreenScrollView>
              <Banner icon={Info} tone="blue" message={t('workProcesses.library.notice')} />
              <ListCard>{STARTER_KEYS.map(key => renderStarter(key, processes))}</ListCard>
            </ScreenScrollView>
          )}
        </QueryView>
      ) : (
        <NotAllowedView hint={t('workProcesses.notAllowed')} />
      )}
    </Screen>
  );
}
