import FolderCheck from 'lucide-react-native/icons/folder-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useRefresh } from '../../../shared/application/useRefresh';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  EmptyView,
  NoMatchView,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenList,
  ScreenScrollView,
  SearchField,
  SyncBanner,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { GroupCard } from '../components/GroupCard';
import { useDocumentGroups } from '../hooks/useDocumentGroups';
import { countApprovedRecords } from '../infrastructure/groupQueries';

export function QcDocumentsScreen({ route }: MainScreenProps<'QcDocuments'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const refresh = useRefresh();
  const { query, searchText, changeSearchText, loadNextPage } = useDocumentGroups(projectId);
  const { data: count } = useLocalQuery(['approvedRecordCount', projectId], database =>
    countApprovedRecords(database, projectId),
  );
  const [expandedId, setExpandedId] = useState<string | null>(null);

  return (
    <Screen>
      <ScreenHeader
        title={t('documents.title')}
        subtitle={count ? t('documents.list.recordCount', { count }) : undefined}
      />
      <SyncBanner />
      <QueryView query={query}>
        {groups =>
          groups.length === 0 && !count ? (
            <ScreenScrollView onRefresh={refresh}>
              <DownloadGate>
                <EmptyView
                  icon={FolderCheck}
                  title={t('documents.list.emptyTitle')}
                  hint={t('documents.list.emptyHint')}
                />
              </DownloadGate>
            </ScreenScrollView>
          ) : (
            <>
              <View className="px-gutter pb-2">
                <SearchField
                  label={t('documents.list.search')}
                  value={searchText}
                  onChangeText={changeSearchText}
                />
              </View>
              <ScreenList
                // Another search starts at the top.
                key={searchText}
                data={groups}
                extraData={expandedId}
                keyExtractor={group => group.workItem.id}
                renderItem={({ item: group }) => {
                  const isExpanded = group.workItem.id === expandedId;
                  return (
                    <GroupCard
                      group={group}
                      isExpanded={isExpanded}
                      onToggle={() => setExpandedId(isExpanded ? null : group.workItem.id)}
                    />
                  );
                }}
                ListEmptyComponent={<NoMatchView onClear={() => changeSearchText('')} />}
                onEndReached={loadNextPage}
                onRefresh={refresh}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
