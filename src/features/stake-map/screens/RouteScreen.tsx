import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useRefresh } from '../../../shared/application/useRefresh';
import { QueryView, Screen, ScreenHeader, ScreenScrollView, SyncBanner } from '../../../shared/ui';
import { getDownloadFraction } from '../../projects';
import { EmptyRouteView } from '../components/EmptyRouteView';
import { RouteView } from '../components/RouteView';
import { getRouteLayout } from '../infrastructure/routeQueries';

export function RouteScreen(): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const project = useCurrentProject();
  const query = useLocalQuery(
    ['routeLayout', project],
    database => ({
      layout: getRouteLayout(database, project),
      isDownloading: getDownloadFraction(database, project) !== null,
    }),
    { shouldKeepPreviousData: true },
  );

  if (query.data && query.data.layout.itemCount > 0) {
    return (
      <Screen>
        <RouteView layout={query.data.layout} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader variant="page" title={t('stakeMap.title')} subtitle={project.name} />
      <SyncBanner />
      <QueryView query={query}>
        {({ isDownloading }) => (
          <ScreenScrollView onRefresh={refresh}>
            <EmptyRouteView isDownloading={isDownloading} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
