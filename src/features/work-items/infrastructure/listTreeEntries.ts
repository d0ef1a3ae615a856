import { and, count, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { WorkItem } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { workItemTable } from '../../../shared/infrastructure/database/schema';
import { applyQueuedWrites } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { flattenTree, type WorkItemEntry } from '../domain/workItemTree';
import { WORK_ITEM_COLUMNS } from './workItemQueries';

const MAX_EXPANDED_NODE_COUNT = 100;

interface TreeFilter {
  projectId: string;
  shouldIncludeArchived: boolean;
  /** The nodes that the user expanded or collapsed. */
  isExpandedById: Record<string, boolean>;
}

/** A small tree starts expanded. Of a large one, only the visible nodes are read. */
export function listTreeEntries(
  database: LocalDatabase,
  { projectId, shouldIncludeArchived, isExpandedById }: TreeFilter,
): WorkItemEntry[] {
  const isInProject = eq(workItemTable.projectId, projectId);
  const selectNodes = (condition?: SQL): WorkItem[] =>
    database.select(WORK_ITEM_COLUMNS).from(workItemTable).where(and(isInProject, condition)).all();
  const siblingGroups = database
    .select({ parentId: workItemTable.parentId, nodeCount: count() })
    .from(workItemTable)
    .where(isInProject)
    .groupBy(workItemTable.parentId)
    .all();
  const nodeCount = siblingGroups.reduce((total, group) => total + group.nodeCount, 0);
  const isSmallTree = nodeCount <= MAX_EXPANDED_NODE_COUNT;

  const expandedIds = Object.keys(isExpandedById).filter(id => isExpandedById[id]);
  const serverCopies = isSmallTree
    ? selectNodes()
    : [
        ...selectNodes(isNull(workItemTable.parentId)),
        ...selectNodes(inArray(workItemTable.parentId, expandedIds)),
      ];
  const workItems = applyQueuedWrites(
    database,
    { entity: 'workItem', projectId },
    serverCopies,
  ).filter(workItem => shouldIncludeArchived || !workItem.archived);
  const children = isSmallTree ? workItems : [...workItems, ...siblingGroups];
  const parentIds = new Set(children.map(child => child.parentId));

  return flattenTree(workItems, {
    hasChildren: id => parentIds.has(id),
    isExpanded: id => isExpandedById[id] ?? isSmallTree,
  });
}
