import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { MainStackParams } from '../../../shared/navigation/routes';
import { EMPTY_FILTER, type RecordFilter, type RecordListEntry } from '../domain/listEntries';
import { canCreateRecord } from '../domain/workflow';
import { getModulePage, type ModulePage } from '../infrastructure/recordListQueries';
import { useCsvSharing } from './useCsvSharing';

const PAGE_SIZE = 50;

interface ModuleList {
  /** A result has the filter that it was read with, which lags behind `filter` for a moment. */
  query: UseQueryResult<ModulePage & { filter: RecordFilter }>;
  countText?: string;
  filter: RecordFilter;
  changeFilter: (changes: Partial<RecordFilter>) => void;
  loadNextPage: () => void;
  canCreate: boolean;
  createRecord: () => void;
  openEntry: (entry: RecordListEntry) => void;
  isSharing: boolean;
  shareCsv: () => void;
}

function describeCount({ entries, totalCount }: ModulePage): string | undefined {
  if (totalCount === null) return t('records.list.moreThan', { shownCount: entries.length });
  return totalCount === 0 ? undefined : t('records.list.count', { count: totalCount });
}

export function useModuleList({
  projectId,
  type,
  workItemId,
}: MainStackParams['ModuleList']): ModuleList {
  const navigation = useNavigation();
  const project = useCurrentProject();
  const csvSharing = useCsvSharing();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, workItemId: workItemId ?? null });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const moduleQuery = { ...filter, projectId, type };
  const query = useLocalQuery(
    ['modulePage', moduleQuery, limit],
    database => ({
      ...getModulePage(database, moduleQuery, limit),
      filter,
    }),
    { shouldKeepPreviousData: true },
  );

  return {
    query,
    countText: query.data && describeCount(query.data),
    filter,
    changeFilter: changes => {
      setFilter(current => ({ ...current, ...changes }));
      setLimit(PAGE_SIZE);
    },
    loadNextPage: () => {
      const { data: page } = query;
      if (page?.hasMore) setLimit(page.entries.length + PAGE_SIZE);
    },
    canCreate: !project.archived && canCreateRecord(project.role, type),
    createRecord: () => {
      const preset = filter.workItemId === null ? undefined : { workItemId: filter.workItemId };
      navigation.navigate('RecordEditor', { projectId, type, preset });
    },
    openEntry: entry => {
      const params = { projectId, recordId: entry.id };
      if (entry.hasDraft) navigation.navigate('RecordEditor', params);
      else navigation.navigate('RecordDetail', params);
    },
    isSharing: csvSharing.isPending,
    shareCsv: () => csvSharing.mutate(moduleQuery),
  };
}
