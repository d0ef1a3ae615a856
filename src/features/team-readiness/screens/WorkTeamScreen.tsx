import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useRefresh } from '../../../shared/application/useRefresh';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  LookupEntryNotices,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SyncBanner,
} from '../../../shared/ui';
import {
  canEditWorkTeams,
  describeTeam,
  MissingTeamView,
  useWorkTeam,
  WorkTeamActionBar,
} from '../../work-teams';
import { TeamProcesses } from '../components/TeamProcesses';
import { TeamRoster } from '../components/TeamRoster';

export function WorkTeamScreen({
  navigation,
  route: { params },
}: MainScreenProps<'WorkTeam'>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const query = useWorkTeam(params.workTeamId);
  const loadedTeam = query.data?.team;
  const openEditor = canEditWorkTeams(useCurrentProject())
    ? () => navigation.navigate('WorkTeamEditor', params)
    : undefined;

  return (
    <Screen>
      <ScreenHeader
        title={loadedTeam?.name ?? t('workTeams.field')}
        subtitle={loadedTeam && describeTeam(loadedTeam)}
      />
      <SyncBanner />
      <QueryView query={query}>
        {({ team, isInUse }) =>
          team ? (
            <>
              <ScreenScrollView onRefresh={refresh}>
                <LookupEntryNotices entry={team} />
                {!team.archived && <TeamProcesses team={team} onEdit={openEditor} />}
                <TeamRoster team={team} onEdit={openEditor} />
              </ScreenScrollView>
              {openEditor && (
                <WorkTeamActionBar team={team} isInUse={isInUse} onEdit={openEditor} />
              )}
            </>
          ) : (
            <MissingTeamView />
          )
        }
      </QueryView>
    </Screen>
  );
}
