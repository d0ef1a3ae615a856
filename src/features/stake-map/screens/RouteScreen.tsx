import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { EmptyView, QueryView, Screen, ScreenHeader, SyncBanner } from '../../../shared/ui';
import { RouteView } from '../components/RouteView';
import { getRouteLayout } from '../infrastructure/routeQueries';

export function RouteScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const query = useLocalQuery(
    ['routeLayout', project],
    database => getRouteLayout(database, project),
    { shouldKeepPreviousData: true },
  );

  if (query.data && query.data.itemCount > 0) {
    return (
      <Screen>
        <RouteView layout={query.data} />
      </Screen>
    );
  }

  const canAddWorkItems = project.role === 'admin' && !project.archived;
  const action = {
    icon: Plus,
    label: t('stakeMap.empty.action'),
    onPress: () => navigation.navigate('WorkItems', { projectId: project.id }),
  };
  return (
    <Screen>
      <ScreenHeader variant="page" title={t('stakeMap.title')} subtitle={project.name} />
      <SyncBanner />
      <QueryView query={query}>
        {() => (
          <EmptyView
            icon={Route}
            title={t('stakeMap.empty.title')}
            hint={t(canAddWorkItems ? 'stakeMap.empty.adminHint' : 'stakeMap.empty.hint')}
            action={canAddWorkItems ? action : undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
