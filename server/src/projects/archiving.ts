import type { Knex } from 'knex';
import { ApiError } from '../http/errors.js';

/** For a request that writes no project data, and so passes no `check_project_writable` trigger. */
export async function assertProjectWritable(
  transaction: Knex.Transaction,
  projectId: string,
): Promise<void> {
  if (await transaction('projects').where({ id: projectId, archived: true }).first('id')) {
    throw new ApiError('project_archived', `project ${projectId} is archived`);
  }
}
