import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { createLocalKey } from '../../../shared/application/cacheKeys';
import { useCurrentProject } from '../../../shared/application/projectContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { SearchQuery } from '../domain/searchQuery';
import { type SearchMatches, searchProject } from '../infrastructure/searchQueries';

const PAGE_SIZE = 40;

interface PagedMatches {
  query: UseQueryResult<SearchMatches>;
  loadNextPage: () => void;
}

export function useSearchMatches(searchQuery: SearchQuery): PagedMatches {
  const { database } = useWorkspace();
  const projectId = useCurrentProject().id;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const request = { projectId, query: searchQuery, limit };
  const query = useQuery({
    queryKey: createLocalKey(['search', request]),
    queryFn: ({ signal }) => searchProject(database, { ...request, signal }),
    placeholderData: keepPreviousData,
  });
  const loadNextPage = (): void => {
    if (query.data?.records.length === limit) setLimit(limit + PAGE_SIZE);
  };
  return { query, loadNextPage };
}
