import {
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  storeLocalPhoto,
} from '../../../../test';
import type { AttachedFile, Role } from '../../domain/models';
import { writeDraft } from '../database/draftStore';
import type { LocalDatabase } from '../database/LocalDatabase';
import { recordSummaryTable } from '../database/schema';
import { listOutboxItems, type OutboxRequest } from '../outbox/outboxStore';

export type SyncFixture = Awaited<ReturnType<typeof createSyncFixture>>;

export function listStoredRecords(database: LocalDatabase) {
  return database.select().from(recordSummaryTable).all();
}

/** Lets every request that is not held back run to its end. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** A project, and the synced phone of its member with `role`. */
export async function createSyncFixture(role: Role = 'contractor') {
  const fixture = createProjectFixture();
  const phone = createPhone(fixture.server, fixture[role]);
  const workspace = await openTestWorkspace(phone);
  const { database, syncEngine } = workspace;

  /** Queues the write and waits for its first attempt. */
  async function attemptWrite(request: OutboxRequest): Promise<void> {
    workspace.enqueueWrite(request);
    await syncEngine.push();
  }

  async function submitRecord({ title = 'Pier 3 cap', photoCount = 0 } = {}) {
    const files = await Promise.all(
      Array.from({ length: photoCount }, () => storeLocalPhoto(workspace)),
    );
    const request = createSubmitRequest(
      createRecordContent(fixture.workItem, 'concealedWork', { title }),
      { files },
    );
    await attemptWrite(request);
    return { recordId: request.entityId, files };
  }

  function saveDraft(id: string, files: AttachedFile[]): void {
    const updatedAt = workspace.serverClock.getTimestamp();
    writeDraft(database, {
      kind: 'record',
      id,
      projectId: fixture.projectId,
      values: { files },
      baseVersion: null,
      updatedAt,
    });
  }

  /** Kills the process and returns the workspace of the next launch. */
  function restartWorkspace() {
    phone.sqlite.detachClients();
    syncEngine.stop();
    return openTestWorkspace(phone);
  }

  return {
    ...fixture,
    phone,
    network: phone.network,
    workspace,
    database,
    syncEngine,
    attemptWrite,
    submitRecord,
    saveDraft,
    restartWorkspace,
    listOutbox: () => listOutboxItems(database),
  };
}
