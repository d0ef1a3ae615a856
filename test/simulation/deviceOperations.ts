import { setTimeout as delay } from 'node:timers/promises';

import { desc, isNotNull } from 'drizzle-orm';

import {
  discardSubmission,
  recoverAsNewDraft,
} from '../../src/features/records/infrastructure/refusedSubmissions';
import { hasErrorCode, TransportError } from '../../src/shared/infrastructure/api/errors';
import { recordSummaryTable } from '../../src/shared/infrastructure/database/schema';
import {
  deleteOutboxItem,
  keepConflictingItems,
} from '../../src/shared/infrastructure/outbox/outboxStore';
import { DAY_MS, HOUR_MS } from '../fake-services/FakeClock';
import { launchWorkspace, listRefusedItems, type SimulatedPhone } from './SimulatedPhone';

const CLOCK_ERRORS_MS = [0, 0, HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS];
const MAX_KILL_DELAY_MS = 100;
const RECENT_PHOTO_COUNT = 20;

function ignoreInjectedFault(error: unknown): void {
  if (!(error instanceof TransportError || hasErrorCode(error, 'internal_error'))) throw error;
}

export async function goOnlineAndSync({ services, workspace }: SimulatedPhone): Promise<boolean> {
  services.network.isOffline = false;
  await workspace.syncEngine.syncNow();
  return true;
}

export function goOffline({ services }: SimulatedPhone): boolean {
  services.network.isOffline = true;
  return true;
}

/** Kills the app at a random point of a sync, and launches it again. */
export async function restartPhone(phone: SimulatedPhone): Promise<boolean> {
  void phone.workspace.syncEngine.syncNow();
  await delay(phone.random.getInteger(MAX_KILL_DELAY_MS));
  phone.services.sqlite.closeClients();
  phone.workspace.syncEngine.stop();
  phone.workspace = await launchWorkspace(phone.services, phone.history);
  return true;
}

export function shiftClock({ services, random }: SimulatedPhone): boolean {
  services.clock.setTime(services.serverClock.getTimestamp(random.pickItem(CLOCK_ERRORS_MS)));
  return true;
}

export async function viewPhoto({ workspace, random }: SimulatedPhone): Promise<boolean> {
  const { coverPhotoId, statusChangedAt } = recordSummaryTable;
  const photos = workspace.database
    .select({ id: coverPhotoId })
    .from(recordSummaryTable)
    .where(isNotNull(coverPhotoId))
    .orderBy(desc(statusChangedAt))
    .limit(RECENT_PHOTO_COUNT)
    .all();
  const id = random.pickItem(photos)?.id;
  if (!id) return false;
  await workspace.attachmentStore
    .fetchFile({ id, kind: 'photo' }, 'original')
    .catch(ignoreInjectedFault);
  return true;
}

/** Recovers about half of the refused submissions as drafts, and discards everything else. */
export async function resolveRefusals(phone: SimulatedPhone): Promise<boolean> {
  const { workspace, services, random } = phone;
  const items = listRefusedItems(workspace);
  for (const item of items) {
    if (item.payload.kind !== 'submit') {
      deleteOutboxItem(workspace.database, item.id);
    } else if (random.getInteger(2) === 0) {
      discardSubmission(workspace, item);
    } else {
      keepConflictingItems(workspace.database, item.entityId);
      await recoverAsNewDraft(workspace, services, item).catch(ignoreInjectedFault);
    }
  }
  return items.length > 0;
}
