import { and, desc, eq } from 'drizzle-orm';

import type { ActionName } from '../../domain/models';
import type { LocalDatabase } from './LocalDatabase';
import { draftTable } from './schema';

type DraftRow = typeof draftTable.$inferSelect;
export type DraftKind = DraftRow['kind'];

export interface StoredDraft<Values> extends DraftRow {
  values: Values;
}

/** Each action has its own draft, so that a reason for returning never ends up in an approval. */
export function getActionDraftId(recordId: string, action: ActionName): string {
  return `${recordId}:${action}`;
}

export function findDraft<Values>(
  database: LocalDatabase,
  kind: DraftKind,
  id: string,
): StoredDraft<Values> | null {
  const row = database
    .select()
    .from(draftTable)
    .where(and(eq(draftTable.kind, kind), eq(draftTable.id, id)))
    .get();
  return (row as StoredDraft<Values> | undefined) ?? null;
}

/** Returns the drafts with the latest edit first. */
export function listDrafts<Values>(
  database: LocalDatabase,
  kind: DraftKind,
  projectId: string,
): StoredDraft<Values>[] {
  return database
    .select()
    .from(draftTable)
    .where(and(eq(draftTable.kind, kind), eq(draftTable.projectId, projectId)))
    .orderBy(desc(draftTable.updatedAt))
    .all() as StoredDraft<Values>[];
}

export function writeDraft(database: LocalDatabase, draft: DraftRow): void {
  database
    .insert(draftTable)
    .values(draft)
    .onConflictDoUpdate({ target: [draftTable.kind, draftTable.id], set: draft })
    .run();
}

export function deleteDraft(database: LocalDatabase, kind: DraftKind, id: string): void {
  database
    .delete(draftTable)
    .where(and(eq(draftTable.kind, kind), eq(draftTable.id, id)))
    .run();
}
