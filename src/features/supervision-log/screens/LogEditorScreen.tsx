import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useNow } from '../../../shared/application/useNow';
import type { RoadProject } from '../../../shared/domain/models';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { NotAllowedView, QueryView, Screen, ScreenHeader } from '../../../shared/ui';
import { LogEditor } from '../components/LogEditor';
import { formatLogDay, getLocalDate, getUtcOffsetMinutes } from '../domain/logDates';
import { useOwnEntry } from '../hooks/useOwnEntry';

function findBlocker(
  project: RoadProject,
  isFuture: boolean,
): 'role' | 'archived' | 'future' | null {
  if (project.role !== 'supervisor') return 'role';
  if (project.archived) return 'archived';
  return isFuture ? 'future' : null;
}

export function LogEditorScreen({ route }: MainScreenProps<'LogEditor'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, date } = route.params;
  const project = useCurrentProject();
  const today = getLocalDate(useNow());
  const query = useOwnEntry(projectId, date);
  const blocker = findBlocker(project, date > today);

  if (query.data && !blocker) {
    const utcOffsetMinutes = query.data.entry?.utcOffsetMinutes ?? getUtcOffsetMinutes(date);
    return <LogEditor key={date} day={{ projectId, date, utcOffsetMinutes }} state={query.data} />;
  }
  return (
    <Screen>
      <ScreenHeader variant="editor" title={formatLogDay(date)} />
      <QueryView query={query}>
        {() => blocker && <NotAllowedView hint={t(`log.blockers.${blocker}`)} />}
      </QueryView>
    </Screen>
  );
}
