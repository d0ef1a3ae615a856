import type { Knex } from 'knex';
import { selectPage } from '../database/pagination.js';
import { requireRow } from '../database/rows.js';
import { saveVersionedRow } from '../database/versionedRows.js';
import { createFieldError } from '../http/errors.js';
import type { Page, PageQuery } from '../http/pageSchemas.js';
import { requireRole } from '../members/roles.js';
import type { WorkItem, WorkItemInput } from './schemas.js';

export function selectWorkItems(
  transaction: Knex.Transaction,
): Knex.QueryBuilder<object, WorkItem[]> {
  return transaction<object>('work_items').select(
    'id',
    'project_id as projectId',
    'level',
    'parent_id as parentId',
    'name',
    'stake_from as stakeFrom',
    'stake_to as stakeTo',
    'code',
    'alignment',
    'work_process as workProcess',
    'archived',
    'version',
  );
}

export async function findWorkItems(
  transaction: Knex.Transaction,
  ids: string[],
): Promise<WorkItem[]> {
  return selectWorkItems(transaction).whereIn('id', ids);
}

export async function listWorkItems(
  transaction: Knex.Transaction,
  projectId: string,
  query: PageQuery,
): Promise<Page<WorkItem>> {
  await requireRole(transaction, projectId);
  return selectPage(selectWorkItems(transaction).where('project_id', projectId), query);
}

export async function saveWorkItem(
  transaction: Knex.Transaction,
  id: string,
  input: WorkItemInput,
): Promise<WorkItem> {
  await requireRole(transaction, input.projectId, ['admin']);
  const [stored] = await findWorkItems(transaction, [id]);
  if (stored && stored.level !== input.level) {
    throw createFieldError('level', `cannot be changed from ${stored.level}`);
  }

  await saveVersionedRow(transaction, {
    table: 'work_items',
    id,
    projectId: input.projectId,
    expectedVersion: input.version,
    immutableValues: { level: input.level },
    values: {
      parent_id: input.parentId,
      name: input.name,
      stake_from: input.stakeFrom,
      stake_to: input.stakeTo,
      code: input.code,
      alignment: input.alignment,
      work_process: input.workProcess,
      archived: input.archived,
    },
  });
  return requireRow(await findWorkItems(transaction, [id]), 'work item', id);
}

export async function deleteWorkItem(transaction: Knex.Transaction, id: string): Promise<void> {
  const { projectId } = requireRow(await findWorkItems(transaction, [id]), 'work item', id);
  await requireRole(transaction, projectId, ['admin']);
  await transaction('work_items').where({ id }).delete();
}
