import type { Knex } from 'knex';
import { selectValue } from '../database/connection.js';
import { requireRow } from '../database/rows.js';
import { createVersionConflictError } from '../database/versionedRows.js';
import type { Page } from '../http/pageSchemas.js';
import { activateInvitations } from '../members/queries.js';
import { requireRole } from '../members/roles.js';
import type { ProjectInput, ProjectWithRole } from './schemas.js';

function selectProjects(
  transaction: Knex.Transaction,
): Knex.QueryBuilder<object, ProjectWithRole[]> {
  return transaction<object>('projects').select(
    'id',
    'name',
    'code',
    'start_stake as startStake',
    'end_stake as endStake',
    'contractor_org as contractorOrg',
    'supervisor_org as supervisorOrg',
    'created_by as createdBy',
    'archived',
    'version',
    transaction.raw('app.get_role(id) as role'),
  );
}

export async function listProjects(transaction: Knex.Transaction): Promise<Page<ProjectWithRole>> {
  await activateInvitations(transaction);
  return {
    items: await selectProjects(transaction).orderBy(['created_at', 'id']),
    nextCursor: null,
  };
}

export async function saveProject(
  transaction: Knex.Transaction,
  id: string,
  input: ProjectInput,
): Promise<ProjectWithRole> {
  const values = {
    name: input.name,
    code: input.code,
    start_stake: input.startStake,
    end_stake: input.endStake,
    contractor_org: input.contractorOrg,
    supervisor_org: input.supervisorOrg,
    archived: input.archived,
  };

  if (await selectValue<boolean>(transaction, 'app.is_project_id_taken(?)', [id])) {
    await requireRole(transaction, id, ['admin']);
    const updatedCount = await transaction('projects')
      .where({ id, version: input.version ?? null })
      .update(values);
    if (updatedCount === 0) {
      throw createVersionConflictError(input.version);
    }
  } else {
    await transaction('projects').insert({ id, ...values });
  }
  return requireRow(await selectProjects(transaction).where({ id }), 'project', id);
}
