import { and, eq, inArray } from 'drizzle-orm';

import type { WorkProcess } from '../../../shared/domain/models';
import { compareNames, getNameKey, isSameName } from '../../../shared/domain/names';
import { CONTRACTOR_TYPES } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  recordSummaryTable,
  workProcessTable,
} from '../../../shared/infrastructure/database/schema';
import {
  applyQueuedWrites,
  type WithOutboxState,
} from '../../../shared/infrastructure/outbox/applyQueuedWrites';

/** Returns the project's processes by name, archived ones included. */
export function listWorkProcesses(
  database: LocalDatabase,
  projectId: string,
): WithOutboxState<WorkProcess>[] {
  const serverCopies = database
    .select()
    .from(workProcessTable)
    .where(eq(workProcessTable.projectId, projectId))
    .all();
  return applyQueuedWrites(database, { entity: 'workProcess', projectId }, serverCopies).sort(
    (first, second) => compareNames(first.name, second.name),
  );
}

export function findWorkProcessByName(
  database: LocalDatabase,
  projectId: string,
  name: string,
): WithOutboxState<WorkProcess> | null {
  const processes = listWorkProcesses(database, projectId);
  return processes.find(process => isSameName(process.name, name)) ?? null;
}

/** Returns whether a submitted record names the process, which then can only be archived. */
export function isProcessNameInUse(
  database: LocalDatabase,
  projectId: string,
  name: string,
): boolean {
  const { type, processKey } = recordSummaryTable;
  const row = database
    .select({ processKey })
    .from(recordSummaryTable)
    .where(
      and(
        eq(recordSummaryTable.projectId, projectId),
        // The index on the process starts with the record type.
        inArray(type, CONTRACTOR_TYPES),
        eq(processKey, getNameKey(name)),
      ),
    )
    .limit(1)
    .get();
  return row !== undefined;
}
