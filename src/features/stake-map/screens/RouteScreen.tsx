import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useRefresh } from '../../../shared/application/useRefresh';
import { QueryView, Screen, ScreenHeader, ScreenScrollView, SyncBanner } from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { EmptyRouteView } from '../components/EmptyRouteView';
import { RouteView } from '../components/RouteView';
import { useQueuedQuery } from '../hooks/useQueuedQuery';
import { getRouteLayout } from '../infrastructure/routeQueries';

export function RouteScreen(): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const project = useCurrentProject();
  const query = useQueuedQuery(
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

  return (
    <Screen>
      <ScreenHeader variant="page" title={t('stakeMap.title')} subtitle={project.name} />
      <SyncBanner />
      <QueryView query={query}>
        {() => (
          <ScreenScrollView onRefresh={refresh}>
            <DownloadGate>
              <EmptyRouteView />
            </DownloadGate>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
