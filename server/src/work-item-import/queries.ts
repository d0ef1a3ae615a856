import type { Knex } from 'knex';
import { requireRole } from '../members/roles.js';
import { assertProjectWritable } from '../projects/archiving.js';
import { selectWorkItems } from '../work-items/queries.js';
import type { WorkItem } from '../work-items/schemas.js';
import type { PlannedNode } from './plan.js';

export async function authorizeImport(
  transaction: Knex.Transaction,
  projectId: string,
): Promise<void> {
  await requireRole(transaction, projectId, ['admin']);
  await assertProjectWritable(transaction, projectId);
}

export async function listStoredItems(
  transaction: Knex.Transaction,
  projectId: string,
): Promise<WorkItem[]> {
  return selectWorkItems(transaction).where('project_id', projectId).orderBy('sequence_number');
}

export async function insertNewNodes(
  transaction: Knex.Transaction,
  projectId: string,
  plannedNodes: PlannedNode[],
): Promise<void> {
  const rows = plannedNodes
    .filter(({ node }) => node.isNew)
    .map(({ id, parentId, node }) => ({ id, parentId, ...node }));
  await transaction.raw(
    `insert into work_items (
       project_id, id, parent_id, level, name, stake_from, stake_to, code, alignment, work_process
     )
     select ?, * from json_to_recordset(?) as node (
       id uuid, "parentId" uuid, level text, name text, "stakeFrom" text, "stakeTo" text,
       code text, alignment text, "workProcess" text
     )`,
    [projectId, JSON.stringify(rows)],
  );
}
