import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useNow } from '../../../shared/application/useNow';
import { useRefresh } from '../../../shared/application/useRefresh';
import {
  Banner,
  EmptyView,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenList,
  ScreenScrollView,
  SyncBanner,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { QueueCard } from '../components/queue/QueueCard';
import { TypeFilter } from '../components/queue/TypeFilter';
import { useApprovalQueue } from '../hooks/useApprovalQueue';

export function ApprovalQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const nowMs = useNow();
  const refresh = useRefresh();
  const { query, selectType, loadNextPage } = useApprovalQueue();
  const mode = project.role === 'supervisor' ? 'own' : 'readOnly';
  const totalCount = query.data?.totalCount;

  return (
    <Screen>
      <ScreenHeader
        title={t('home.modules.approvalQueue')}
        subtitle={totalCount ? t(`approvals.queue.${mode}.subtitle`, { totalCount }) : undefined}
      />
      <SyncBanner />
      {(project.archived || mode === 'readOnly') && (
        <View className="px-gutter pb-2 pt-1">
          <Banner
            icon={Eye}
            tone="gray"
            message={t(
              project.archived ? 'errors.project_archived' : 'approvals.queue.readOnly.notice',
            )}
          />
        </View>
      )}
      <QueryView query={query}>
        {page =>
          page.totalCount === 0 ? (
            <ScreenScrollView onRefresh={refresh}>
              <DownloadGate>
                <EmptyView
                  icon={CheckCheck}
                  tone="green"
                  title={t(`approvals.queue.${mode}.emptyTitle`)}
                  hint={t('approvals.queue.emptyHint')}
                />
              </DownloadGate>
            </ScreenScrollView>
          ) : (
            <>
              <TypeFilter page={page} onSelect={selectType} />
              <ScreenList
                key={page.appliedType}
                data={page.entries}
                keyExtractor={entry => entry.id}
                onRefresh={refresh}
                onEndReached={loadNextPage}
                renderItem={({ item }) => <QueueCard entry={item} nowMs={nowMs} />}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
