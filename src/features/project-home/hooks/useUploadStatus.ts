import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import {
  listOutboxHeaders,
  UNSETTLED_STATES,
} from '../../../shared/infrastructure/outbox/outboxStore';

/** Covers the uploads of every project. */
export function useUploadStatus(): 'refused' | 'offline' | 'waiting' | 'upToDate' {
  const isOffline = useSyncStatus('isOffline');
  const { data: items = [] } = useLocalQuery(['unsettledOutboxHeaders'], database =>
    listOutboxHeaders(database, { states: UNSETTLED_STATES }),
  );
  if (items.some(item => item.state !== 'pending')) return 'refused';
  if (isOffline) return 'offline';
  return items.length > 0 ? 'waiting' : 'upToDate';
}
