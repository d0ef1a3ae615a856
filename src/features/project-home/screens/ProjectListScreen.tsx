import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../../shared/application/useRefresh';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  FloatingButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Section,
  SyncBanner,
} from '../../../shared/ui';
import { useAccount } from '../../auth';
import { NoProjectsView } from '../components/NoProjectsView';
import { ProfileButton } from '../components/ProfileButton';
import { ProjectEntryCard } from '../components/ProjectEntryCard';
import { type ProjectEntry, useProjectEntries } from '../hooks/useProjectEntries';

function renderEntry(entry: ProjectEntry): ReactElement {
  return <ProjectEntryCard key={entry.project.id} entry={entry} />;
}

export function ProjectListScreen({ navigation }: MainScreenProps<'ProjectList'>): ReactElement {
  const { t } = useTranslation();
  const { canCreateProjects } = useAccount();
  const refresh = useRefresh();
  const isOffline = useSyncStatus('isOffline');
  const hasProjectList = useSyncStatus('hasProjectList');
  const query = useProjectEntries();
  const activeEntries = query.data?.filter(entry => !entry.project.archived) ?? [];
  const archivedEntries = query.data?.filter(entry => entry.project.archived) ?? [];
  // With no project on the phone, the banner's "You can keep working" would be untrue.
  const isBlockedOffline = isOffline && !hasProjectList && query.data?.length === 0;
  const openCreation = (): void => navigation.navigate('ProjectCreation');

  return (
    <Screen>
      <ScreenHeader
        variant="page"
        title={t('home.projectList.title')}
        subtitle={
          activeEntries.length > 0 &&
          t('home.projectList.activeCount', { count: activeEntries.length })
        }
      >
        <ProfileButton />
      </ScreenHeader>
      {!isBlockedOffline && <SyncBanner />}
      <QueryView query={query}>
        {entries =>
          entries.length === 0 ? (
            <NoProjectsView onCreate={openCreation} />
          ) : (
            <>
              <ScreenScrollView onRefresh={refresh} hasFloatingButton={canCreateProjects}>
                {activeEntries.map(renderEntry)}
                {archivedEntries.length > 0 && (
                  <Section title={t('home.projectList.archived')}>
                    {archivedEntries.map(renderEntry)}
                  </Section>
                )}
              </ScreenScrollView>
              {canCreateProjects && (
                <FloatingButton label={t('projects.create')} onPress={openCreation} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
