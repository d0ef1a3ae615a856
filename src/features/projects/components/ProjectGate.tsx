import { StackActions, useNavigation } from '@react-navigation/native';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentProjectContext } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { EmptyView, QueryView, Screen, ScreenHeader } from '../../../shared/ui';
import { findProject } from '../infrastructure/projectQueries';

/** Provides the project to a screen, or replaces the screen once the user has lost the project. */
export function ProjectGate({
  projectId,
  children,
}: PropsWithChildren<{ projectId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLocalQuery(['project', projectId], database => findProject(database, projectId));

  if (query.data) {
    return <CurrentProjectContext value={query.data}>{children}</CurrentProjectContext>;
  }
  if (query.isPending) return <Screen />;
  return (
    <Screen>
      <ScreenHeader title={t('projects.unavailable.header')} />
      <QueryView query={query}>
        {() => (
          <EmptyView
            icon={FolderLock}
            tone="gray"
            title={t('projects.unavailable.title')}
            hint={t('projects.unavailable.hint')}
            action={{
              label: t('projects.unavailable.action'),
              onPress: () => navigation.dispatch(StackActions.popToTop()),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
