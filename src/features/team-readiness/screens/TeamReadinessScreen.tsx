import HardHat from 'lucide-react-native/icons/hard-hat';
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
  SearchField,
  SyncBanner,
} from '../../../shared/ui';
import { listReadiness } from '../../records';
import { MatrixRow } from '../components/MatrixRow';
import { listMatrixEntries } from '../domain/readinessRows';

export function TeamReadinessScreen({
  navigation,
  route: { params },
}: MainScreenProps<'TeamReadiness'>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const [searchText, setSearchText] = useState('');
  const query = useLocalQuery(['readinessMatrix', params.projectId], database =>
    listReadiness(database, params.projectId),
  );
  const rows = query.data?.flatMap(process => process.teams) ?? [];
  const counts = { clearedCount: rows.filter(row => row.isCleared).length, rowCount: rows.length };

  return (
    <Screen>
      <ScreenHeader
        title={t('readiness.title')}
        subtitle={rows.length > 0 && t('readiness.clearedCount', counts)}
      />
      <SyncBanner />
      <QueryView query={query}>
        {processes =>
          processes.length === 0 ? (
            <EmptyView
              icon={HardHat}
              title={t('readiness.empty.title')}
              hint={t('readiness.empty.hint')}
              action={{
                label: t('readiness.empty.action'),
                onPress: () => navigation.navigate('WorkTeams', params),
              }}
            />
          ) : (
            <>
              <View className="px-gutter pb-2 pt-1">
                <SearchField
                  label={t('readiness.search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              </View>
              <ScreenList
                data={listMatrixEntries(processes, searchText)}
                keyExtractor={({ row }) => `${row.processName}\n${row.teamName}`}
                renderItem={({ item }) => <MatrixRow {...item} />}
                hasGaps={false}
                onRefresh={refresh}
                ListEmptyComponent={<NoMatchView onClear={() => setSearchText('')} />}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
