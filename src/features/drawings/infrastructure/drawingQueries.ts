import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Drawing } from '../../../shared/domain/models';
import { matchesSearch } from '../../../shared/domain/names';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { cachedFileTable, drawingTable } from '../../../shared/infrastructure/database/schema';
import { getStoredFileName } from '../../../shared/infrastructure/files/AttachmentStore';
import { applyQueuedWrites } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import {
  type DrawingFolder,
  type DrawingRevision,
  selectRevisions,
  sortFolders,
} from '../domain/drawingRegister';

export type ListedRevision = DrawingRevision & { isSaved: boolean };

const PDF_FILE_NAME_SUFFIX = getStoredFileName({ id: '', kind: 'pdf' });

const isSavedCondition = sql`(${drawingTable.fileAttachmentId} || ${PDF_FILE_NAME_SUFFIX})
  in (select ${cachedFileTable.fileName} from ${cachedFileTable})`;

/** A push stores the new revision before a pull brings the old one's status, so both are checked. */
const isCurrentCondition = sql`(${drawingTable.status} = 'current' and ${drawingTable.id} not in (
  select ${drawingTable.supersedesDrawingId} from ${drawingTable}
  where ${drawingTable.supersedesDrawingId} is not null))`;

function listQueuedRevisions(database: LocalDatabase, projectId: string): ListedRevision[] {
  return applyQueuedWrites(database, { entity: 'drawing', projectId }, []).map(drawing => ({
    ...drawing,
    isSaved: true,
  }));
}

/** Returns every revision of the project, or those in `folder`, in no particular order. */
export function listRevisions(
  database: LocalDatabase,
  projectId: string,
  folder?: string,
): ListedRevision[] {
  const serverCopies = database
    .select({
      ...getTableColumns(drawingTable),
      status: sql<Drawing['status']>`iif(${isCurrentCondition}, 'current', 'superseded')`,
      isSaved: sql`${isSavedCondition}`.mapWith(Boolean),
    })
    .from(drawingTable)
    .where(
      and(
        eq(drawingTable.projectId, projectId),
        folder === undefined ? undefined : eq(drawingTable.folder, folder),
      ),
    )
    .all();
  // After a lost response, a pull can bring a revision that is still in the outbox.
  const queuedRevisions = listQueuedRevisions(database, projectId)
    .filter(drawing => folder === undefined || drawing.folder === folder)
    .filter(drawing => !serverCopies.some(copy => copy.id === drawing.id));
  return [...serverCopies, ...queuedRevisions];
}

export function searchRevisions(
  database: LocalDatabase,
  projectId: string,
  searchText: string,
): ListedRevision[] {
  return listRevisions(database, projectId).filter(({ number, title }) =>
    matchesSearch(searchText, number, title),
  );
}

/** Returns all revisions of the drawing that `drawingId` is a revision of, newest first. */
export function listRevisionHistory(
  database: LocalDatabase,
  projectId: string,
  drawingId: string,
): DrawingRevision[] {
  const register = listRevisions(database, projectId);
  const drawing = register.find(({ id }) => id === drawingId);
  return drawing ? selectRevisions(register, drawing.number) : [];
}

export function listDrawingFolders(database: LocalDatabase, projectId: string): DrawingFolder[] {
  const folders = database
    .select({
      name: drawingTable.folder,
      currentCount: sql<number>`sum(${isCurrentCondition})`,
      savedCount: sql<number>`sum(${isCurrentCondition} and ${isSavedCondition})`,
    })
    .from(drawingTable)
    .where(eq(drawingTable.projectId, projectId))
    .groupBy(drawingTable.folder)
    .all();
  for (const { folder: name } of listQueuedRevisions(database, projectId)) {
    if (!folders.some(folder => folder.name === name))
      folders.push({ name, currentCount: 0, savedCount: 0 });
  }
  return sortFolders(folders);
}
