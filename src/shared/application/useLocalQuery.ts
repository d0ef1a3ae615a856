import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LocalDatabase } from '../infrastructure/database/LocalDatabase';
import { createLocalKey } from './cacheKeys';
import { useWorkspace } from './workspaceContext';

interface LocalQueryOptions {
  /** Shows the previous result until the next one is read, as while typing into a search field. */
  shouldKeepPreviousData?: boolean;
}

/**
 * Reads the phone's database, and reads it again after every write. `key` names the query and lists
 * all of its inputs. `readData` returns null, not undefined, for a missing row.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (database: LocalDatabase) => Data,
  { shouldKeepPreviousData = false }: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useWorkspace();
  return useQuery({
    queryKey: createLocalKey(key),
    queryFn: () => readData(database),
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    // An editor takes its initial values from the first result, which must never be a stale one.
    gcTime: 0,
  });
}
