import { and, between, eq } from 'drizzle-orm';

import type { SupervisionLogEntry } from '../../../shared/domain/models';
import { compareNames } from '../../../shared/domain/names';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { logEntryTable } from '../../../shared/infrastructure/database/schema';
import {
  applyQueuedWrites,
  type WithOutboxState,
} from '../../../shared/infrastructure/outbox/applyQueuedWrites';

export type LocalLogEntry = WithOutboxState<SupervisionLogEntry>;

/** A refused write is not part of the log: the server's copy, if there is one, stands for it. */
function listEntries(
  database: LocalDatabase,
  projectId: string,
  firstDate: string,
  lastDate: string,
): LocalLogEntry[] {
  const serverCopies = database
    .select()
    .from(logEntryTable)
    .where(
      and(eq(logEntryTable.projectId, projectId), between(logEntryTable.date, firstDate, lastDate)),
    )
    .all();
  return applyQueuedWrites(database, { entity: 'logEntry', projectId }, serverCopies)
    .flatMap(entry =>
      entry.outboxState === 'pending' ? entry : serverCopies.filter(({ id }) => id === entry.id),
    )
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .sort(
      (first, second) =>
        Date.parse(first.date) - Date.parse(second.date) ||
        compareNames(first.authorName, second.authorName),
    );
}

export function listDayEntries(
  database: LocalDatabase,
  projectId: string,
  date: string,
): LocalLogEntry[] {
  return listEntries(database, projectId, date, date);
}

/** Returns every supervisor's entries by date and author, with those that are waiting to upload. */
export function listMonthEntries(
  database: LocalDatabase,
  projectId: string,
  month: string,
): LocalLogEntry[] {
  return listEntries(database, projectId, `${month}-01`, `${month}-31`);
}
