import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordSummaryTable, workItemTable } from '../../../shared/infrastructure/database/schema';
import { applyQueuedWrites } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import type { LocalWorkItem } from '../domain/workItemTree';

const LEVEL_COUNT = 3;

const { fromMeters, toMeters, ...resourceColumns } = getTableColumns(workItemTable);
/** The columns of the API resource, without those that the phone derives. */
export const WORK_ITEM_COLUMNS = resourceColumns;

export interface WorkItemWithAncestors {
  workItem: LocalWorkItem;
  /** From the unit down to the parent. */
  ancestors: LocalWorkItem[];
}

export function findWorkItem(database: LocalDatabase, id: string): LocalWorkItem | null {
  const serverCopies = database
    .select(WORK_ITEM_COLUMNS)
    .from(workItemTable)
    .where(eq(workItemTable.id, id))
    .all();
  return applyQueuedWrites(database, { entity: 'workItem', entityId: id }, serverCopies)[0] ?? null;
}

/** Returns the nodes in the order of `ids`, without duplicates and unknown ids. */
export function listWithAncestors(database: LocalDatabase, ids: string[]): WorkItemWithAncestors[] {
  const uniqueIds = [...new Set(ids)];
  const workItemsById = new Map<string, LocalWorkItem>();
  let levelIds = uniqueIds;
  for (let level = 0; level < LEVEL_COUNT && levelIds.length > 0; level += 1) {
    const serverCopies = database
      .select(WORK_ITEM_COLUMNS)
      .from(workItemTable)
      .where(inArray(workItemTable.id, levelIds))
      .all();
    for (const workItem of applyQueuedWrites(database, { entity: 'workItem' }, serverCopies)) {
      workItemsById.set(workItem.id, workItem);
    }
    levelIds = [...new Set(levelIds.flatMap(id => workItemsById.get(id)?.parentId ?? []))];
  }

  const listAncestors = ({ parentId }: LocalWorkItem): LocalWorkItem[] => {
    const parent = parentId && workItemsById.get(parentId);
    return parent ? [...listAncestors(parent), parent] : [];
  };
  return uniqueIds
    .flatMap(id => workItemsById.get(id) ?? [])
    .map(workItem => ({ workItem, ancestors: listAncestors(workItem) }));
}

/** Returns the names from the unit to each node. An unknown id has no entry. */
export function getWorkItemPaths(database: LocalDatabase, ids: string[]): Map<string, string[]> {
  return new Map(
    listWithAncestors(database, ids).map(({ workItem, ancestors }) => [
      workItem.id,
      [...ancestors, workItem].map(node => node.name),
    ]),
  );
}

/** Returns whether a record or a child refers to the node, which then cannot be deleted. */
export function isWorkItemInUse(database: LocalDatabase, projectId: string, id: string): boolean {
  const record = database
    .select({ id: recordSummaryTable.id })
    .from(recordSummaryTable)
    .where(eq(recordSummaryTable.workItemId, id))
    .limit(1)
    .get();
  if (record) return true;
  const children = database
    .select(WORK_ITEM_COLUMNS)
    .from(workItemTable)
    .where(and(eq(workItemTable.projectId, projectId), eq(workItemTable.parentId, id)))
    .all();
  return applyQueuedWrites(database, { entity: 'workItem', projectId }, children).some(
    workItem => workItem.parentId === id,
  );
}
