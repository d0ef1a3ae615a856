import { desc, sql } from 'drizzle-orm';

import type { AttachedFile } from '../../../shared/domain/models';
import { type DraftKind, findDraft } from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { draftTable } from '../../../shared/infrastructure/database/schema';
import { getTypedText } from '../../../shared/infrastructure/outbox/getOperationText';
import { listProjects } from '../../projects';
import { formatWorkItemPath, getWorkItemPaths } from '../../work-items';
import {
  type AnyDraft,
  type DraftBlocker,
  type DraftHeader,
  getDraftBlocker,
} from '../domain/draftBlocker';

interface BlockedDraft extends DraftHeader {
  blocker: DraftBlocker;
}

/** Returns the drafts that their own editors no longer open, with the latest edit first. */
export function listBlockedDrafts(database: LocalDatabase): BlockedDraft[] {
  const { id, kind, projectId, updatedAt, values } = draftTable;
  const projectsById = new Map(listProjects(database).map(project => [project.id, project]));
  return database
    .select({
      id,
      kind,
      projectId,
      updatedAt,
      type: sql<DraftHeader['type']>`json_extract(${values}, '$.type')`,
      title: sql<DraftHeader['title']>`coalesce(
        json_extract(${values}, '$.title'), json_extract(${values}, '$.name'))`,
    })
    .from(draftTable)
    .orderBy(desc(updatedAt))
    .all()
    .flatMap(draft => {
      const blocker = getDraftBlocker(draft, projectsById.get(draft.projectId));
      return blocker ? [{ ...draft, blocker }] : [];
    });
}

export function findBlockedDraft(
  database: LocalDatabase,
  kind: DraftKind,
  id: string,
): (BlockedDraft & { text: string; files: AttachedFile[] }) | null {
  const header = listBlockedDrafts(database).find(draft => draft.kind === kind && draft.id === id);
  const draft = findDraft<AnyDraft['values']>(database, kind, id);
  if (!header || !draft) return null;

  const { workItemId, files = [] } = draft.values;
  const path = workItemId && getWorkItemPaths(database, [workItemId]).get(workItemId);
  const text = getTypedText({
    ...draft.values,
    workItem: path && formatWorkItemPath(path),
    // A log draft's id is `<projectId>:<date>`.
    date: kind === 'logEntry' ? id.split(':')[1] : null,
  });
  return { ...header, text, files };
}
