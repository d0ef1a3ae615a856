import { and, desc, eq } from 'drizzle-orm';

import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordSummaryTable } from '../../../shared/infrastructure/database/schema';
import { listAwaitingRecords } from '../../approvals';
import { listProjects } from '../../projects';
import { findRecordDocument } from '../../records';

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

/** Returns the photos that the user is likely to need offline: those of to-dos and approved samples. */
export function listPrefetchPhotoIds(database: LocalDatabase, userId: string): string[] {
  const projects = listProjects(database).filter(project => !project.archived);
  const records = [
    ...projects.flatMap(project =>
      listAwaitingRecords(database, project, userId).slice(0, MAX_RECORD_COUNT_PER_KIND),
    ),
    ...projects.flatMap(project => listLatestSamples(database, project.id)),
  ];
  return records
    .flatMap(({ id }) => findRecordDocument(database, id)?.attachments ?? [])
    .filter(attachment => attachment.kind === 'photo' && !attachment.isRemoved)
    .map(photo => photo.id);
}
