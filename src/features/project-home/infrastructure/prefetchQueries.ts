import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { StoredAttachment } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  recordDocumentTable,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import { listAwaitingRecords } from '../../approvals';
import { listProjects } from '../../projects';

const MAX_RECORD_COUNT_PER_KIND = 30;

function listLatestSamples(database: LocalDatabase, projectId: string): { id: string }[] {
  const { id, status, statusChangedAt, type } = recordSummaryTable;
  return database
    .select({ id })
    .from(recordSummaryTable)
    .where(
      and(
        eq(recordSummaryTable.projectId, projectId),
        eq(status, 'approved'),
        eq(type, 'firstPiece'),
      ),
    )
    .orderBy(desc(statusChangedAt))
    .limit(MAX_RECORD_COUNT_PER_KIND)
    .all();
}

/** Extracts the attachments in SQL, because the rest of a document is many times larger. */
function getAttachmentsByRecordId(
  database: LocalDatabase,
  recordIds: string[],
): Map<string, StoredAttachment[]> {
  const { id, data } = recordDocumentTable;
  const rows = database
    .select({ id, json: sql<string>`json_extract(${data}, '$.attachments')` })
    .from(recordDocumentTable)
    .where(inArray(id, recordIds))
    .all();
  return new Map(rows.map(row => [row.id, JSON.parse(row.json) as StoredAttachment[]]));
}

/** Returns the photos that the user is likely to need offline: those of to-dos and approved samples. */
export function listPrefetchPhotoIds(database: LocalDatabase, userId: string): string[] {
  const projects = listProjects(database).filter(project => !project.archived);
  const recordIds = [
    ...projects.flatMap(project =>
      listAwaitingRecords(database, project, userId, MAX_RECORD_COUNT_PER_KIND),
    ),
    ...projects.flatMap(project => listLatestSamples(database, project.id)),
  ].map(record => record.id);
  const attachmentsByRecordId = getAttachmentsByRecordId(database, recordIds);
  return recordIds
    .flatMap(recordId => attachmentsByRecordId.get(recordId) ?? [])
    .filter(attachment => attachment.kind === 'photo' && !attachment.isRemoved)
    .map(photo => photo.id);
}
