import type { Knex } from 'knex';
import { selectPage } from '../database/pagination.js';
import { requireRow } from '../database/rows.js';
import { saveVersionedRow } from '../database/versionedRows.js';
import type { Page, PageQuery } from '../http/pageSchemas.js';
import { requireRole } from '../members/roles.js';
import type { WorkTeam, WorkTeamInput } from './schemas.js';

function selectWorkTeams(transaction: Knex.Transaction): Knex.QueryBuilder<object, WorkTeam[]> {
  return transaction<object>('work_teams').select(
    'id',
    'project_id as projectId',
    'name',
    'leader',
    'work_processes as workProcesses',
    'roster',
    'archived',
    'version',
  );
}

export async function findWorkTeams(
  transaction: Knex.Transaction,
  ids: string[],
): Promise<WorkTeam[]> {
  return selectWorkTeams(transaction).whereIn('id', ids);
}

export async function listWorkTeams(
  transaction: Knex.Transaction,
  projectId: string,
  query: PageQuery,
): Promise<Page<WorkTeam>> {
  await requireRole(transaction, projectId);
  return selectPage(selectWorkTeams(transaction).where('project_id', projectId), query);
}

export async function saveWorkTeam(
  transaction: Knex.Transaction,
  id: string,
  input: WorkTeamInput,
): Promise<WorkTeam> {
  await requireRole(transaction, input.projectId, ['admin', 'contractor']);
  await saveVersionedRow(transaction, {
    table: 'work_teams',
    id,
    projectId: input.projectId,
    expectedVersion: input.version,
    values: {
      name: input.name,
      leader: input.leader,
      work_processes: input.workProcesses,
      roster: JSON.stringify(input.roster),
      archived: input.archived,
    },
  });
  return requireRow(await findWorkTeams(transaction, [id]), 'work team', id);
}

export async function deleteWorkTeam(transaction: Knex.Transaction, id: string): Promise<void> {
  const { projectId } = requireRow(await findWorkTeams(transaction, [id]), 'work team', id);
  await requireRole(transaction, projectId, ['admin', 'contractor']);
  await transaction('work_teams').where({ id }).delete();
}
