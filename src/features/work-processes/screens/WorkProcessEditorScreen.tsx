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
import { MissingProcessView } from '../components/MissingProcessView';
import { WorkProcessEditor } from '../components/WorkProcessEditor';
import { getStarterProcess, STARTER_KEYS } from '../domain/starterProcesses';
import { canEditWorkProcesses } from '../domain/workProcesses';
import { useWorkProcess } from '../hooks/useWorkProcess';
import { createBlankProcess } from '../infrastructure/workProcessWrites';

export function WorkProcessEditorScreen({
  route: { params },
}: MainScreenProps<'WorkProcessEditor'>): ReactElement {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const project = useCurrentProject();
  const starterKey = STARTER_KEYS.find(key => key === params.starterKey);
  const [newProcess] = useState(() => ({
    ...createBlankProcess(operatingSystem.createUuid(), project.id),
    ...(starterKey && getStarterProcess(starterKey)),
  }));
  const query = useWorkProcess(params.workProcessId ?? newProcess.id);
  const isNew = params.workProcessId === undefined;
  const process = useLastFoundResource(isNew ? newProcess : query.data?.process);
  const canEdit = canEditWorkProcesses(project);
  const title = t(isNew ? 'workProcesses.create' : 'workProcesses.edit');

  if (canEdit && query.data && process) {
    return (
      <WorkProcessEditor
        {...query.data}
        title={title}
        process={process}
        isNew={isNew}
        starterKey={starterKey}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader variant="editor" title={title} />
      {canEdit ? (
        <QueryView query={query}>{() => <MissingProcessView />}</QueryView>
      ) : (
        <NotAllowedView hint={t('workProcesses.notAllowed')} />
      )}
    </Screen>
  );
}
