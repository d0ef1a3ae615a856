import { and, eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Drawing } from '../../../shared/domain/models';
import { isSameName, matchesSearch } from '../../../shared/domain/names';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { cachedFileTable, drawingTable } from '../../../shared/infrastructure/database/schema';
import { getStoredFileName } from '../../../shared/infrastructure/files/AttachmentStore';
import { applyQueuedWrites } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import type { DrawingFormValues } from '../domain/drawingForm';
import {
  type DrawingFolder,
  type DrawingRevision,
  sortFolders,
  sortRevisions,
} from '../domain/drawingRegister';

export type ListedRevision = DrawingRevision & { isSaved: boolean };

/** One criterion in two forms: `condition` for server copies and `isMatch` for queued revisions. */
interface RevisionFilter {
  condition: SQL;
  isMatch: (drawing: Drawing) => boolean;
}

const PDF_FILE_NAME_SUFFIX = getStoredFileName({ id: '', kind: 'pdf' });

const isSavedCondition = sql`(${drawingTable.fileAttachmentId} || ${PDF_FILE_NAME_SUFFIX})
  in (select ${cachedFileTable.fileName} from ${cachedFileTable})`;

/** A push stores the new revision before a pull brings the old one's status, so both are checked. */
const isCurrentCondition = sql`(${drawingTable.status} = 'current' and ${drawingTable.id} not in (
  select ${drawingTable.supersedesDrawingId} from ${drawingTable}
  where ${drawingTable.supersedesDrawingId} is not null))`;

/** Like `getNameKey`, except that SQLite folds the case of ASCII letters only. */
function createNameKey(text: SQLWrapper | string): SQL {
  return sql`lower(replace(${text}, ' ', ''))`;
}

function listQueuedRevisions(database: LocalDatabase, projectId: string): ListedRevision[] {
  return applyQueuedWrites(database, { entity: 'drawing', projectId }, []).map(drawing => ({
    ...drawing,
    isSaved: true,
  }));
}

function queryRevisions(
  database: LocalDatabase,
  projectId: string,
  filter?: RevisionFilter,
): ListedRevision[] {
  const serverCopies = database
    .select({
      ...getTableColumns(drawingTable),
      status: sql<Drawing['status']>`iif(${isCurrentCondition}, 'current', 'superseded')`,
      isSaved: sql`${isSavedCondition}`.mapWith(Boolean),
    })
    .from(drawingTable)
    .where(and(eq(drawingTable.projectId, projectId), filter?.condition))
    .all();
  // After a lost response, a pull can bring a revision that is still in the outbox.
  const queuedRevisions = listQueuedRevisions(database, projectId)
    .filter(drawing => filter?.isMatch(drawing) ?? true)
    .filter(drawing => !serverCopies.some(copy => copy.id === drawing.id));
  return sortRevisions([...serverCopies, ...queuedRevisions]);
}

export function listRevisions(database: LocalDatabase, projectId: string): ListedRevision[] {
  return queryRevisions(database, projectId);
}

export function listFolderRevisions(
  database: LocalDatabase,
  projectId: string,
  folder: string,
): ListedRevision[] {
  return queryRevisions(database, projectId, {
    condition: eq(drawingTable.folder, folder),
    isMatch: drawing => drawing.folder === folder,
  });
}

export function searchRevisions(
  database: LocalDatabase,
  projectId: string,
  searchText: string,
): ListedRevision[] {
  const searchKey = createNameKey(searchText);
  return queryRevisions(database, projectId, {
    condition: sql`(instr(${createNameKey(drawingTable.number)}, ${searchKey})
      or instr(${createNameKey(drawingTable.title)}, ${searchKey}))`,
    isMatch: drawing => matchesSearch(searchText, drawing.number, drawing.title),
  });
}

/** Returns all revisions that share the number of revision `drawingId`, newest first. */
export function listRevisionHistory(
  database: LocalDatabase,
  projectId: string,
  drawingId: string,
): DrawingRevision[] {
  const [revision] = queryRevisions(database, projectId, {
    condition: eq(drawingTable.id, drawingId),
    isMatch: drawing => drawing.id === drawingId,
  });
  if (!revision) return [];
  return queryRevisions(database, projectId, {
    condition: eq(createNameKey(drawingTable.number), createNameKey(revision.number)),
    isMatch: drawing => isSameName(drawing.number, revision.number),
  });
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
    if (!folders.some(folder => folder.name === name)) {
      folders.push({ name, currentCount: 0, savedCount: 0 });
    }
  }
  return sortFolders(folders);
}

/** Returns the texts and the file of an upload that the server refused. */
export function findRefusedUpload(
  database: LocalDatabase,
  drawingId: string,
): DrawingFormValues | null {
  const [item] = listOutboxItems(database, { entityId: drawingId, states: ['failed'] });
  if (item?.payload.entity !== 'drawing') return null;
  const { number, revision, title, folder } = item.payload.data;
  return { number, revision, title, folder, file: item.payload.files?.[0] ?? null };
}
