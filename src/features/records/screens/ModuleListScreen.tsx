import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../../shared/application/useNow';
import { useRefresh } from '../../../shared/application/useRefresh';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  EmptyView,
  FloatingButton,
  IconButton,
  NoMatchView,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenList,
  ScreenScrollView,
  SyncBanner,
} from '../../../shared/ui';
import { useIsDownloading } from '../../projects';
import { RecordFilterBar } from '../components/list/RecordFilterBar';
import { RecordCard } from '../components/RecordCard';
import { EMPTY_FILTER } from '../domain/listEntries';
import { useModuleList } from '../hooks/useModuleList';
import { RECORD_TYPE_STYLES } from '../types/recordTypeStyles';

export function ModuleListScreen({ route }: MainScreenProps<'ModuleList'>): ReactElement {
  const { t } = useTranslation();
  const list = useModuleList(route.params);
  const refresh = useRefresh();
  const nowMs = useNow();
  const { type } = route.params;
  const emptyText = useIsDownloading()
    ? { title: t('sync.stillDownloading.title'), hint: t('sync.stillDownloading.hint') }
    : { title: t(`records.types.${type}.emptyTitle`), hint: t(`records.types.${type}.emptyHint`) };
  const newAction = list.canCreate
    ? { icon: Plus, label: t('common.new'), onPress: list.createRecord }
    : undefined;

  return (
    <Screen>
      <ScreenHeader title={t(`records.types.${type}.module`)} subtitle={list.countText}>
        {list.query.data?.entries.some(entry => entry.serialNo !== null) && (
          <IconButton
            icon={Share}
            label={t('records.list.csv.share')}
            isDisabled={list.isSharing}
            onPress={list.shareCsv}
          />
        )}
      </ScreenHeader>
      <SyncBanner />
      <QueryView query={list.query}>
        {({ entries, filter }) =>
          entries.length === 0 && !Object.values(filter).some(Boolean) ? (
            <ScreenScrollView onRefresh={refresh}>
              <View className="-mx-gutter grow">
                <EmptyView {...RECORD_TYPE_STYLES[type]} {...emptyText} action={newAction} />
              </View>
            </ScreenScrollView>
          ) : (
            <>
              <RecordFilterBar type={type} filter={list.filter} onChange={list.changeFilter} />
              <ScreenList
                // Another filter starts at the top.
                key={JSON.stringify(filter)}
                data={entries}
                extraData={nowMs}
                keyExtractor={entry => entry.id}
                renderItem={({ item }) => (
                  <RecordCard entry={item} nowMs={nowMs} onPress={() => list.openEntry(item)} />
                )}
                ListEmptyComponent={
                  <NoMatchView hasFilters onClear={() => list.changeFilter(EMPTY_FILTER)} />
                }
                hasFloatingButton={list.canCreate}
                onEndReached={list.loadNextPage}
                onRefresh={refresh}
              />
              {newAction && <FloatingButton {...newAction} />}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
