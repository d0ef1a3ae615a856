import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { type DocumentGroup, listDocumentGroups } from '../infrastructure/groupQueries';

const PAGE_SIZE = 30;

interface DocumentGroupList {
  query: UseQueryResult<DocumentGroup[]>;
  searchText: string;
  changeSearchText: (text: string) => void;
  loadNextPage: () => void;
}

export function useDocumentGroups(projectId: string): DocumentGroupList {
  const [{ searchText, limit }, setFilter] = useState({ searchText: '', limit: PAGE_SIZE });
  const query = useLocalQuery(
    ['documentGroups', projectId, searchText, limit],
    database => listDocumentGroups(database, projectId, searchText, limit),
    { shouldKeepPreviousData: true },
  );
  return {
    query,
    searchText,
    changeSearchText: text => setFilter({ searchText: text, limit: PAGE_SIZE }),
    loadNextPage: () => {
      if (query.data?.length === limit) setFilter({ searchText, limit: limit + PAGE_SIZE });
    },
  };
}
