import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { EmptyView, QueryView, Screen, ScreenHeader, SyncBanner } from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { listReadiness } from '../../records';
import { canEditWorkTeams } from '../../work-teams';
import { ReadinessMatrix } from '../components/ReadinessMatrix';

export function TeamReadinessScreen({
  navigation,
  route: { params },
}: MainScreenProps<'TeamReadiness'>): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(['readinessMatrix', params.projectId], database =>
    listReadiness(database, params.projectId),
  );
  const rows = query.data?.flatMap(process => process.teams) ?? [];
  const counts = { clearedCount: rows.filter(row => row.isCleared).length, rowCount: rows.length };
  const canEditTeams = canEditWorkTeams(useCurrentProject());
  const openTeamsAction = {
    label: t('readiness.empty.action'),
    onPress: () => navigation.navigate('WorkTeams', params),
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('readiness.title')}
        subtitle={rows.length > 0 && t('readiness.clearedCount', counts)}
      />
      <SyncBanner />
      <QueryView query={query}>
        {processes =>
          processes.length === 0 ? (
            <DownloadGate>
              <EmptyView
                icon={HardHat}
                title={t('readiness.empty.title')}
                hint={t(canEditTeams ? 'readiness.empty.hint' : 'readiness.empty.readerHint')}
                action={canEditTeams ? openTeamsAction : undefined}
              />
            </DownloadGate>
          ) : (
            <ReadinessMatrix processes={processes} />
          )
        }
      </QueryView>
    </Screen>
  );
}
