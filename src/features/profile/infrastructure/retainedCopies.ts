import { desc, eq, inArray, sql } from 'drizzle-orm';

import type { QualityRecord, RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { lostCopyTable } from '../../../shared/infrastructure/database/schema';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import {
  listOutboxHeaders,
  UNSETTLED_STATES,
} from '../../../shared/infrastructure/outbox/outboxStore';
import { createLossCondition } from '../../../shared/infrastructure/sync/lostCopies';
import { findProject } from '../../projects';
import { canCreateRecord, canEditRecord, getRecordState } from '../../records';
import {
  findNextLostReply,
  hasLostSubmission,
  hasNewActions,
  type RecoveryStatus,
  type RetainedCopy,
} from '../domain/retainedCopy';

export type RetainedCopyDetails = RetainedCopy & { status: RecoveryStatus };

function getRecordRecoveryStatus(
  { database, userId, userIds }: Workspace,
  project: RoadProject,
  lostRecord: QualityRecord,
): RecoveryStatus {
  const { record, draft, outboxItem } = getRecordState(database, lostRecord.id);
  if (draft) return 'drafted';
  if (outboxItem?.payload.kind === 'submit' || outboxItem?.state === 'pending') return 'queued';
  if (!record) {
    const isAuthor = userIds.includes(lostRecord.createdBy);
    return isAuthor && canCreateRecord(project.role, lostRecord.type) ? 'ownRecord' : 'missing';
  }
  if (hasLostSubmission(lostRecord, record)) {
    return canEditRecord(record, project, userId) ? 'ownRecord' : 'outdated';
  }
  const lostReply = findNextLostReply(lostRecord, record);
  if (lostReply) {
    const canReply = record.status === 'issued' && project.role === 'contractor';
    return canReply && userIds.includes(lostReply.actorId) ? 'ownReply' : 'outdated';
  }
  return hasNewActions(lostRecord, record) ? 'reentered' : 'outdated';
}

function getRecoveryStatus(workspace: Workspace, copy: RetainedCopy): RecoveryStatus {
  const project = findProject(workspace.database, copy.projectId);
  if (!project || project.archived || copy.entity === 'drawing') return 'missing';
  if (copy.entity === 'record') return getRecordRecoveryStatus(workspace, project, copy.data);
  // Another upload would replace a refused write of the entry, and its text with it.
  const filter = { entityId: copy.data.id, states: UNSETTLED_STATES };
  if (listOutboxHeaders(workspace.database, filter).length > 0) return 'queued';
  const isAuthor = workspace.userIds.includes(copy.data.authorId);
  return isAuthor && project.role === 'supervisor' ? 'ownLogEntry' : 'missing';
}

function addRecoveryStatus(workspace: Workspace, copy: RetainedCopy): RetainedCopyDetails {
  return { ...copy, status: getRecoveryStatus(workspace, copy) };
}

/** Lists the user's own copies first, and the oldest first, since later records link to earlier. */
export function listRetainedCopies(workspace: Workspace, limit: number): RetainedCopyDetails[] {
  const { database, userIds } = workspace;
  const { data } = lostCopyTable;
  const authorId = sql`coalesce(json_extract(${data}, '$.createdBy'), json_extract(${data}, '$.authorId'))`;
  const createdAt = sql`coalesce(
    json_extract(${data}, '$.actions[0].at'),
    json_extract(${data}, '$.date'),
    json_extract(${data}, '$.createdAt'))`;
  const copies = database
    .select()
    .from(lostCopyTable)
    .where(createLossCondition(database))
    .orderBy(desc(inArray(authorId, userIds)), createdAt)
    .limit(limit)
    .all() as RetainedCopy[];
  return copies.map(copy => addRecoveryStatus(workspace, copy));
}

export function findRetainedCopy(workspace: Workspace, id: string): RetainedCopyDetails | null {
  const row = workspace.database.select().from(lostCopyTable).where(eq(lostCopyTable.id, id)).get();
  return row ? addRecoveryStatus(workspace, row as RetainedCopy) : null;
}

export function acknowledgeRetainedCopies({ database, notifyDataChanged }: Workspace): void {
  try {
    database
      .update(lostCopyTable)
      .set({ isAcknowledged: true })
      .where(createLossCondition(database))
      .run();
    notifyDataChanged();
  } catch {
    // On a full disk the banner stays until the list is opened again.
  }
}

export function deleteRetainedCopy(database: LocalDatabase, id: string): void {
  database.delete(lostCopyTable).where(eq(lostCopyTable.id, id)).run();
}
