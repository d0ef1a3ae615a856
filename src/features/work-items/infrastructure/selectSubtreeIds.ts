import { type SQL, sql } from 'drizzle-orm';

import { workItemTable } from '../../../shared/infrastructure/database/schema';

/** A subquery of the ids of a work item and its descendants. */
export function selectSubtreeIds(projectId: string, workItemId: string): SQL {
  return sql`(with recursive subtree(id) as (
    select ${workItemId}
    union all
    select ${workItemTable.id} from subtree cross join ${workItemTable}
    where ${workItemTable.projectId} = ${projectId} and ${workItemTable.parentId} = subtree.id
  ) select id from subtree)`;
}
