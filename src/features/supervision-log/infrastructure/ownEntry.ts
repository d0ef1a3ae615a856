import type { SupervisionLogEntry } from '../../../shared/domain/models';
import { formatFullDate } from '../../../shared/i18n/dateFormats';
import { deleteDraft, findDraft } from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import {
  deleteOutboxItem,
  listOutboxItems,
} from '../../../shared/infrastructure/outbox/outboxStore';
import { getLogFields, type LogFormValues } from '../domain/logForm';
import { listDayEntries } from './entryQueries';

interface RefusedWrite {
  itemId: string;
  entry: SupervisionLogEntry;
  /** True when it was refused because another phone wrote the same day. */
  isConflict: boolean;
}

/** Everything that the phone holds of the user's own entry for one date. */
export interface OwnEntryState {
  /** The server's copy, or the write that is waiting to replace it. */
  entry: SupervisionLogEntry | null;
  draftValues: LogFormValues | null;
  /** Oldest first. Each was written on top of the one before it. */
  refusedWrites: RefusedWrite[];
}

export function getLogDraftId(projectId: string, date: string): string {
  return `${projectId}:${date}`;
}

function listRefusedWrites(database: LocalDatabase, projectId: string): RefusedWrite[] {
  return listOutboxItems(database, {
    projectId,
    entity: 'logEntry',
    states: ['failed', 'conflict', 'kept'],
  }).flatMap(({ id, payload, state, lastError }) => {
    if (payload.entity !== 'logEntry') return [];
    const isConflict = state !== 'failed' || lastError?.code === 'duplicate_log_entry';
    return { itemId: id, entry: payload.data, isConflict };
  });
}

/** Returns the latest refused write of each date. */
export function listLatestRefusals(database: LocalDatabase, projectId: string): RefusedWrite[] {
  const writes = listRefusedWrites(database, projectId);
  return [...new Map(writes.map(write => [write.entry.date, write])).values()];
}

export function getOwnEntryState(
  { database, userId }: Pick<Workspace, 'database' | 'userId'>,
  projectId: string,
  date: string,
): OwnEntryState {
  const entries = listDayEntries(database, projectId, date).filter(
    ({ authorId }) => authorId === userId,
  );
  const draft = findDraft<LogFormValues>(database, 'logEntry', getLogDraftId(projectId, date));
  return {
    entry: entries.find(entry => entry.outboxState) ?? entries[0] ?? null,
    draftValues: draft?.values ?? null,
    refusedWrites: listRefusedWrites(database, projectId).filter(
      write => write.entry.date === date,
    ),
  };
}

/** Returns what the user last typed on this phone: a draft, a refused write or the saved entry. */
export function getLatestValues({
  entry,
  draftValues,
  refusedWrites,
}: OwnEntryState): LogFormValues {
  if (draftValues) return draftValues;
  const refusedWrite = refusedWrites.at(-1);
  return {
    ...getLogFields(refusedWrite?.entry ?? entry),
    base: entry && !refusedWrite?.isConflict ? getLogFields(entry) : null,
  };
}

/** Queues `entry`, and deletes the draft and the refused writes whose text it now holds. */
export function saveOwnEntry(
  workspace: Workspace,
  entry: SupervisionLogEntry,
  { refusedWrites }: OwnEntryState,
): void {
  const { id, projectId, date } = entry;
  workspace.enqueueWrite(
    {
      projectId,
      entityId: id,
      title: formatFullDate(date),
      payload: { kind: 'put', entity: 'logEntry', data: entry },
    },
    transaction => {
      deleteDraft(transaction, 'logEntry', getLogDraftId(projectId, date));
      for (const { itemId } of refusedWrites) deleteOutboxItem(transaction, itemId);
    },
  );
}
