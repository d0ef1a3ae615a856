import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { formatStakeRange, getCompactAlignment } from '../../../shared/domain/stakes';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { EmptyView, QueryView, Screen, ScreenHeader, SyncBanner, Text } from '../../../shared/ui';
import { WorkItemOverview } from '../components/WorkItemOverview';
import { getWorkItemPage } from '../infrastructure/workItemPage';

export function WorkItemScreen({ route }: MainScreenProps<'WorkItem'>): ReactElement {
  const { t } = useTranslation();
  const { workItemId } = route.params;
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  const query = useLocalQuery(['workItemPage', project, workItemId], database =>
    getWorkItemPage(database, project, userId, workItemId),
  );
  const workItem = query.data?.workItem;
  const unit = query.data?.ancestors[0];

  return (
    <Screen>
      <ScreenHeader
        title={workItem?.name ?? t('stakeMap.page.title')}
        subtitle={
          workItem && (
            <>
              <Text variant="mono">
                {formatStakeRange(workItem, getCompactAlignment(workItem.alignment))}
              </Text>
              {unit && ` · ${unit.name}`}
            </>
          )
        }
      />
      <SyncBanner />
      <QueryView query={query}>
        {page =>
          page ? (
            <WorkItemOverview page={page} />
          ) : (
            <EmptyView
              icon={ListTree}
              tone="gray"
              title={t('stakeMap.page.missingTitle')}
              hint={t('stakeMap.page.missingHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
