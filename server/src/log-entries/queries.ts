import type { Knex } from 'knex';
import { selectPage } from '../database/pagination.js';
import { requireRow } from '../database/rows.js';
import { saveVersionedRow } from '../database/versionedRows.js';
import { ApiError } from '../http/errors.js';
import type { Page, PageQuery } from '../http/pageSchemas.js';
import { requireRole } from '../members/roles.js';
import type { LogEntry, LogEntryInput } from './schemas.js';

function selectLogEntries(transaction: Knex.Transaction): Knex.QueryBuilder<object, LogEntry[]> {
  return transaction<object>('log_entries').select(
    'id',
    'project_id as projectId',
    'author_id as authorId',
    'author_name as authorName',
    'updated_at as updatedAt',
    'date',
    'utc_offset_minutes as utcOffsetMinutes',
    'weather',
    'temperature_c as temperatureC',
    'activities',
    'problems',
    'actions',
    'version',
  );
}

export async function findLogEntries(
  transaction: Knex.Transaction,
  ids: string[],
): Promise<LogEntry[]> {
  return selectLogEntries(transaction).whereIn('id', ids);
}

export async function listLogEntries(
  transaction: Knex.Transaction,
  projectId: string,
  query: PageQuery,
): Promise<Page<LogEntry>> {
  await requireRole(transaction, projectId, ['admin', 'supervisor']);
  return selectPage(selectLogEntries(transaction).where('project_id', projectId), query);
}

export async function saveLogEntry(
  transaction: Knex.Transaction,
  id: string,
  input: LogEntryInput,
): Promise<LogEntry> {
  await requireRole(transaction, input.projectId, ['supervisor']);
  const [otherAuthorEntry] = await selectLogEntries(transaction)
    .where({ id })
    .whereRaw('author_id <> app.get_user_id()');
  if (otherAuthorEntry) {
    throw new ApiError('forbidden', `log entry ${id} can be changed only by its author`);
  }

  await saveVersionedRow(transaction, {
    table: 'log_entries',
    id,
    projectId: input.projectId,
    expectedVersion: input.version,
    values: {
      date: input.date,
      utc_offset_minutes: input.utcOffsetMinutes,
      weather: input.weather,
      temperature_c: input.temperatureC,
      activities: input.activities,
      problems: input.problems,
      actions: input.actions,
    },
  });
  return requireRow(await findLogEntries(transaction, [id]), 'log entry', id);
}
