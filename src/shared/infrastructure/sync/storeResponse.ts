import type { Change } from '../../domain/models';
import type { LocalDatabase } from '../database/LocalDatabase';
import { type OutboxItem, unverifiedWriteTable } from '../database/schema';
import { findOutboxItem } from '../outbox/outboxStore';
import { applyChanges, findStoredVersion } from './serverCopies';

/** Returns false when in doubt: if the write is the later change, the feed still delivers it. */
function isNewerThanPulledChange(database: LocalDatabase, change: Change): boolean {
  if (change.entity === 'member' || change.entity === 'drawing') return false;
  if (change.data === null) return true;
  const storedVersion = findStoredVersion(database, change.entity, change.id);
  // The pull stored nothing for a record that was a draft, and for any other row that was deleted.
  return storedVersion === null ? change.entity === 'record' : storedVersion < change.data.version;
}

/**
 * Stores the response to a write as the server copy. A slow response, or the stored one that a retry
 * receives, can be older than what a pull has delivered, and the feed would not deliver that again.
 */
export function storeResponse(database: LocalDatabase, item: OutboxItem, change: Change): void {
  const hasPulledChange = findOutboxItem(database, item.id)?.hasPulledChange;
  if (hasPulledChange && !isNewerThanPulledChange(database, change)) return;

  applyChanges(database, [change]);
  if (change.data === null) return;
  const row = { ...change, data: change.data, projectId: item.projectId, outboxItemId: item.id };
  database
    .insert(unverifiedWriteTable)
    .values(row)
    .onConflictDoUpdate({ target: unverifiedWriteTable.id, set: row })
    .run();
}
