import { desc, sql } from 'drizzle-orm';

import { type DraftKind, findDraft } from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { draftTable } from '../../../shared/infrastructure/database/schema';
import { listProjects } from '../../projects';
import {
  type AnyDraft,
  type DraftBlocker,
  type DraftHeader,
  getDraftBlocker,
} from '../domain/draftBlocker';

export interface BlockedDraft extends DraftHeader {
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
      title: sql<DraftHeader['title']>`json_extract(${values}, '$.title')`,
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
): (BlockedDraft & AnyDraft) | null {
  const header = listBlockedDrafts(database).find(draft => draft.kind === kind && draft.id === id);
  const draft = findDraft<AnyDraft['values']>(database, kind, id);
  return header && draft ? { ...header, ...draft } : null;
}
