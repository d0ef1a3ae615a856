import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { getRecordListEntries, type RecordListEntry } from '../../records';
import {
  countSelections,
  listSelectedRecords,
  type RecordSelection,
} from '../infrastructure/summaryQueries';

const PAGE_SIZE = 30;

interface SelectedRecords {
  query: UseQueryResult<{ entries: RecordListEntry[]; totalCount: number }>;
  loadNextPage: () => void;
}

export function useSelectedRecords(selection: RecordSelection, nowMs: number): SelectedRecords {
  const projectId = useCurrentProject().id;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ['selectedRecords', projectId, selection, nowMs, limit],
    database => ({
      entries: getRecordListEntries(
        database,
        listSelectedRecords(database, projectId, selection, nowMs, limit),
      ),
      totalCount: countSelections(database, projectId, nowMs)[selection],
    }),
    { shouldKeepPreviousData: true },
  );
  const loadNextPage = (): void => {
    if (query.data?.entries.length === limit) setLimit(limit + PAGE_SIZE);
  };
  return { query, loadNextPage };
}
