import type { Knex } from 'knex';
import { selectPage } from '../database/pagination.js';
import { requireRow } from '../database/rows.js';
import { saveVersionedRow } from '../database/versionedRows.js';
import type { Page, PageQuery } from '../http/pageSchemas.js';
import { requireRole } from '../members/roles.js';
import type { WorkProcess, WorkProcessInput } from './schemas.js';

function selectWorkProcesses(
  transaction: Knex.Transaction,
): Knex.QueryBuilder<object, WorkProcess[]> {
  return transaction<object>('work_processes').select(
    'id',
    'project_id as projectId',
    'name',
    'method',
    'quality_requirements as qualityRequirements',
    'safety_measures as safetyMeasures',
    'checkpoints',
    'measurements',
    'parameter_names as parameterNames',
    'archived',
    'version',
  );
}

export async function findWorkProcesses(
  transaction: Knex.Transaction,
  ids: string[],
): Promise<WorkProcess[]> {
  return selectWorkProcesses(transaction).whereIn('id', ids);
}

export async function listWorkProcesses(
  transaction: Knex.Transaction,
  projectId: string,
  query: PageQuery,
): Promise<Page<WorkProcess>> {
  await requireRole(transaction, projectId);
  return selectPage(selectWorkProcesses(transaction).where('project_id', projectId), query);
}

export async function saveWorkProcess(
  transaction: Knex.Transaction,
  id: string,
  input: WorkProcessInput,
): Promise<WorkProcess> {
  await requireRole(transaction, input.projectId, ['admin', 'supervisor']);
  await saveVersionedRow(transaction, {
    table: 'work_processes',
    id,
    projectId: input.projectId,
    expectedVersion: input.version,
    values: {
      name: input.name,
      method: input.method,
      quality_requirements: input.qualityRequirements,
      safety_measures: input.safetyMeasures,
      checkpoints: input.checkpoints,
      measurements: JSON.stringify(input.measurements),
      parameter_names: input.parameterNames,
      archived: input.archived,
    },
  });
  return requireRow(await findWorkProcesses(transaction, [id]), 'work process', id);
}

export async function deleteWorkProcess(transaction: Knex.Transaction, id: string): Promise<void> {
  const { projectId } = requireRow(await findWorkProcesses(transaction, [id]), 'work process', id);
  await requireRole(transaction, projectId, ['admin', 'supervisor']);
  await transaction('work_processes').where({ id }).delete();
}
