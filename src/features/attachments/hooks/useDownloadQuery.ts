import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { createFileKey } from '../../../shared/application/cacheKeys';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { useWorkspace } from '../../../shared/application/workspaceContext';

interface DownloadQueryOptions {
  /** Keeps the result after unmounting, so that a recycled list row has it on its first render. */
  shouldRetainResult?: boolean;
}

/** Runs a read that may download a file, and retries a failed one when the server answers again. */
export function useDownloadQuery<Data>(
  key: QueryKey,
  fetchData: () => Promise<Data>,
  { shouldRetainResult = false }: DownloadQueryOptions = {},
): UseQueryResult<Data> {
  const { userId } = useWorkspace();
  const isOffline = useSyncStatus('isOffline');
  const query = useQuery({
    queryKey: createFileKey([...key, userId]),
    queryFn: fetchData,
    gcTime: shouldRetainResult ? Infinity : 0,
  });

  const retryIfFailed = useEffectEvent(() => {
    if (query.isError) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (!isOffline) retryIfFailed();
  }, [isOffline]);

  return query;
}
