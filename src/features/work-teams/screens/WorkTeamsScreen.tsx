import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { WorkTeam } from '../../../shared/domain/models';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  EmptyView,
  FloatingButton,
  LookupList,
  QueryView,
  Screen,
  ScreenHeader,
  SyncBanner,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { canEditWorkTeams, describeTeam } from '../domain/workTeams';
import { useWorkTeams } from '../hooks/useWorkTeams';

function getSearchTexts({ leader, roster }: WorkTeam): string[] {
  return [leader, ...roster.map(worker => worker.name)];
}

export function WorkTeamsScreen({
  navigation,
  route: { params },
}: MainScreenProps<'WorkTeams'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = canEditWorkTeams(useCurrentProject());
  const query = useWorkTeams();
  const count = query.data?.length ?? 0;
  const createAction = {
    icon: Plus,
    label: t('workTeams.create'),
    onPress: () => navigation.navigate('WorkTeamEditor', params),
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('workTeams.title')}
        subtitle={count > 0 && t('workTeams.teamCount', { count })}
      />
      <SyncBanner />
      <QueryView query={query}>
        {teams =>
          teams.length === 0 ? (
            <DownloadGate>
              <EmptyView
                icon={HardHat}
                title={t('workTeams.empty.title')}
                hint={t('workTeams.empty.hint')}
                action={canEdit ? createAction : undefined}
              />
            </DownloadGate>
          ) : (
            <LookupList
              entries={teams}
              icon={HardHat}
              searchLabel={t('workTeams.search')}
              getSearchTexts={getSearchTexts}
              describeEntry={describeTeam}
              hasFloatingButton={canEdit}
              onPress={({ id }) => navigation.navigate('WorkTeam', { ...params, workTeamId: id })}
            />
          )
        }
      </QueryView>
      {canEdit && count > 0 && <FloatingButton {...createAction} />}
    </Screen>
  );
}
