import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { RecordType } from '../../../shared/domain/models';
import { getQueuePage, type QueuePage } from '../infrastructure/queueQueries';

const PAGE_SIZE = 30;

interface ApprovalQueue {
  query: UseQueryResult<QueuePage>;
  selectType: (type: RecordType | null) => void;
  loadNextPage: () => void;
}

export function useApprovalQueue(): ApprovalQueue {
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  const [filter, setFilter] = useState({ type: null as RecordType | null, limit: PAGE_SIZE });
  const query = useLocalQuery(
    ['approvalQueue', project.id, project.role, project.archived, filter],
    database => getQueuePage(database, project, userId, filter),
    { shouldKeepPreviousData: true },
  );

  return {
    query,
    selectType: type => setFilter({ type, limit: PAGE_SIZE }),
    loadNextPage: () => {
      if (query.data?.entries.length !== filter.limit) return;
      setFilter({ ...filter, limit: filter.limit + PAGE_SIZE });
    },
  };
}
