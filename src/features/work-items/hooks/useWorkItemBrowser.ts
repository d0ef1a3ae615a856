import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkItemEntry } from '../domain/workItemTree';
import { listTreeEntries } from '../infrastructure/listTreeEntries';
import { searchWorkItems } from '../infrastructure/searchWorkItems';

export interface WorkItemBrowser {
  /** The visible part of the tree, or the matches while searching. */
  query: UseQueryResult<WorkItemEntry[]>;
  searchText: string;
  isSearching: boolean;
  isTreeEmpty: boolean;
  setSearchText: (text: string) => void;
  setExpanded: (id: string, isExpanded: boolean) => void;
}

export function useWorkItemBrowser({
  shouldIncludeArchived,
}: {
  shouldIncludeArchived: boolean;
}): WorkItemBrowser {
  const { id: projectId } = useCurrentProject();
  const [searchText, setSearchText] = useState('');
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const isSearching = searchText.trim() !== '';
  const filter = { projectId, shouldIncludeArchived, searchText, isExpandedById };
  const query = useLocalQuery(
    ['workItemEntries', filter],
    database =>
      isSearching ? searchWorkItems(database, filter) : listTreeEntries(database, filter),
    { shouldKeepPreviousData: true },
  );

  return {
    query,
    searchText,
    isSearching,
    isTreeEmpty: !isSearching && !query.isPlaceholderData && query.data?.length === 0,
    setSearchText,
    setExpanded: (id, isExpanded) =>
      setIsExpandedById(current => ({ ...current, [id]: isExpanded })),
  };
}
