import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefresh } from '../../../shared/application/useRefresh';
import { EmptyView, NoMatchView, Pill, PillRow, ScreenList, SearchField } from '../../../shared/ui';
import type { ProcessReadiness } from '../../records';
import { EMPTY_MATRIX_FILTER, listMatrixEntries } from '../domain/readinessRows';
import { MatrixRow } from './MatrixRow';

export function ReadinessMatrix({ processes }: { processes: ProcessReadiness[] }): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const [filter, setFilter] = useState(EMPTY_MATRIX_FILTER);
  return (
    <>
      <View className="px-gutter py-1">
        <SearchField
          label={t('readiness.search')}
          value={filter.searchText}
          onChangeText={searchText => setFilter({ ...filter, searchText })}
        />
      </View>
      <PillRow>
        <Pill
          label={t('readiness.filters.all')}
          isSelected={!filter.shouldHideCleared}
          onPress={() => setFilter({ ...filter, shouldHideCleared: false })}
        />
        <Pill
          label={t('readiness.filters.notCleared')}
          isSelected={filter.shouldHideCleared}
          onPress={() => setFilter({ ...filter, shouldHideCleared: true })}
        />
      </PillRow>
      <ScreenList
        data={listMatrixEntries(processes, filter)}
        keyExtractor={({ row }) => `${row.processName}\n${row.teamName}`}
        renderItem={({ item }) => <MatrixRow {...item} />}
        hasGaps={false}
        onRefresh={refresh}
        ListEmptyComponent={
          filter.searchText.trim() === '' ? (
            <EmptyView
              icon={CircleCheckBig}
              tone="green"
              title={t('readiness.allCleared.title')}
              hint={t('readiness.allCleared.hint')}
            />
          ) : (
            <NoMatchView
              hasFilters={filter.shouldHideCleared}
              onClear={() => setFilter(EMPTY_MATRIX_FILTER)}
            />
          )
        }
      />
    </>
  );
}
