import type { Services } from '../application/ports/Services';
import { ApiClient } from './api/ApiClient';
import type { LocalDatabase } from './database/LocalDatabase';
import { openLocalDatabase } from './database/openLocalDatabase';
import { AttachmentStore } from './files/AttachmentStore';
import { insertOutboxItem, type OutboxRequest } from './outbox/outboxStore';
import { registerUserId } from './registerUserId';
import { ServerClock } from './sync/ServerClock';
import type { SyncContext } from './sync/SyncContext';
import { SyncEngine } from './sync/SyncEngine';
import { SyncStatusStore } from './sync/SyncStatusStore';

/** One signed-in user's database, files, API client and sync. Nothing in it is shared with another. */
export interface Workspace extends SyncContext {
  userId: string;
  /** `userId`, and any id that the account had before a server restore. */
  userIds: string[];
  syncEngine: SyncEngine;
  /**
   * Queues a write, starts a push and returns the item's id. `writeInTransaction` runs in the same
   * transaction, so that a draft is deleted only if its submission is stored.
   */
  enqueueWrite: (
    request: OutboxRequest,
    writeInTransaction?: (transaction: LocalDatabase) => void,
  ) => string;
}

interface WorkspaceOptions {
  userId: string;
  email: string;
  token: string;
  notifyDataChanged: () => void;
  onFileEvicted?: (attachmentId: string) => void;
}

export async function openWorkspace(
  services: Services,
  { userId, email, token, notifyDataChanged, onFileEvicted }: WorkspaceOptions,
): Promise<Workspace> {
  const { clock, fileStore, operatingSystem, preferenceStorage } = services;
  const userIds = registerUserId(preferenceStorage, email, userId);
  // The first id names the database and the directory, so both outlive a change of the id.
  const [storageId] = userIds;
  const database = await openLocalDatabase(await services.openSqliteClient(`user-${storageId}.db`));
  const serverClock = new ServerClock(services);
  const statusStore = new SyncStatusStore();
  const api = new ApiClient(services, {
    token,
    observer: {
      onTransportError: () => statusStore.updateStatus({ isOffline: true }),
      onServerTime: serverTimeMs => serverClock.setServerTime(serverTimeMs),
      onServerResponse: status => {
        statusStore.updateStatus({
          isOffline: false,
          ...(status === 401 && { isSessionExpired: true }),
        });
      },
    },
  });
  const attachmentStore = new AttachmentStore({
    directoryPath: `users/${storageId}`,
    api,
    clock,
    database,
    fileStore,
    onFileEvicted,
  });
  try {
    await attachmentStore.deleteOrphanedFiles();
    await attachmentStore.evictLeastRecentlyUsed();
  } catch {
    // A file that cannot be deleted must not keep the user from their records.
  }

  const context: SyncContext = {
    api,
    attachmentStore,
    clock,
    database,
    fileStore,
    notifyDataChanged,
    serverClock,
    statusStore,
  };
  const syncEngine = new SyncEngine(context);

  const enqueueWrite: Workspace['enqueueWrite'] = (request, writeInTransaction) => {
    const id = operatingSystem.createUuid();
    database.transaction(transaction => {
      insertOutboxItem(transaction, { ...request, id, createdAt: serverClock.getTimestamp() });
      writeInTransaction?.(transaction);
    });
    notifyDataChanged();
    void syncEngine.push();
    return id;
  };

  return { ...context, userId, userIds, syncEngine, enqueueWrite };
}
