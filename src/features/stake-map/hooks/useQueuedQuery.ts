import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createLocalKey } from '../../../shared/application/cacheKeys';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { enqueueRead } from '../infrastructure/readQueue';

/**
 * Like `useLocalQuery`, for reads that together exceed a frame in a large project. They run one at
 * a time, and after a write only once their screen is focused.
 */
export function useQueuedQuery<Data>(
  key: QueryKey,
  readData: (database: LocalDatabase) => Data,
  { shouldKeepPreviousData = false } = {},
): UseQueryResult<Data> {
  const { database } = useWorkspace();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: createLocalKey(key),
    queryFn: ({ signal }) => enqueueRead(database, readData, signal),
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    enabled: isFocused,
  });
}
