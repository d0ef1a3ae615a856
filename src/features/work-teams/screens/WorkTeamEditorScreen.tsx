import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useServices } from '../../../shared/application/servicesContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  NotAllowedView,
  QueryView,
  Screen,
  ScreenHeader,
  useLastFoundResource,
} from '../../../shared/ui';
import { MissingTeamView } from '../components/MissingTeamView';
import { WorkTeamEditor } from '../components/WorkTeamEditor';
import { canEditWorkTeams } from '../domain/workTeams';
import { useWorkTeam } from '../hooks/useWorkTeam';
import { createBlankTeam } from '../infrastructure/workTeamWrites';

export function WorkTeamEditorScreen({
  route: { params },
}: MainScreenProps<'WorkTeamEditor'>): ReactElement {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const project = useCurrentProject();
  const [newTeam] = useState(() => createBlankTeam(operatingSystem.createUuid(), project.id));
  const query = useWorkTeam(params.workTeamId ?? newTeam.id);
  const isNew = params.workTeamId === undefined;
  const team = useLastFoundResource(isNew ? newTeam : query.data?.team);
  const canEdit = canEditWorkTeams(project);
  const title = t(isNew ? 'workTeams.create' : 'workTeams.edit');

  if (canEdit && query.data && team) {
    return <WorkTeamEditor {...query.data} title={title} team={team} />;
  }
  return (
    <Screen>
      <ScreenHeader variant="editor" title={title} />
      {canEdit ? (
        <QueryView query={query}>{() => <MissingTeamView />}</QueryView>
      ) : (
        <NotAllowedView hint={t('workTeams.notAllowed')} />
      )}
    </Screen>
  );
}
