import { type SQL, sql } from 'drizzle-orm';

import { workItemTable } from '../../../shared/infrastructure/database/schema';

function selectWithDescendants(projectId: string, rootIds: SQL): SQL {
  return sql`(with recursive subtree(id) as (
    ${rootIds}
    union all
    select ${workItemTable.id} from subtree cross join ${workItemTable}
    where ${workItemTable.projectId} = ${projectId} and ${workItemTable.parentId} = subtree.id
  ) select id from subtree)`;
}

/** A subquery of the ids of a work item and its descendants. */
export function selectSubtreeIds(projectId: string, workItemId: string): SQL {
  return selectWithDescendants(projectId, sql`select ${workItemId}`);
}

/** A subquery of the ids of archived work items. A node below an archived one counts as archived. */
export function selectArchivedIds(projectId: string): SQL {
  return selectWithDescendants(
    projectId,
    sql`select ${workItemTable.id} from ${workItemTable}
    where ${workItemTable.projectId} = ${projectId} and ${workItemTable.archived} = 1`,
  );
}
