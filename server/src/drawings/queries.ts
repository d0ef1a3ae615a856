import type { Knex } from 'knex';
import { selectPage } from '../database/pagination.js';
import { requireRow } from '../database/rows.js';
import { createFieldError } from '../http/errors.js';
import type { Page, PageQuery } from '../http/pageSchemas.js';
import { requireRole } from '../members/roles.js';
import type { Drawing, DrawingInput } from './schemas.js';

const IMMUTABLE_FIELDS = ['projectId', 'number', 'revision', 'fileAttachmentId'] as const;

function selectDrawings(transaction: Knex.Transaction): Knex.QueryBuilder<object, Drawing[]> {
  return transaction<object>('drawings').select(
    'id',
    'project_id as projectId',
    'folder',
    'number',
    'title',
    'revision',
    'status',
    'file_attachment_id as fileAttachmentId',
    transaction.raw(
      '(select size_bytes from attachments where id = file_attachment_id) as "fileSizeBytes"',
    ),
    'supersedes_drawing_id as supersedesDrawingId',
    'created_by as createdBy',
    'created_by_name as createdByName',
    'created_at as createdAt',
  );
}

export async function findDrawings(
  transaction: Knex.Transaction,
  ids: string[],
): Promise<Drawing[]> {
  return selectDrawings(transaction).whereIn('id', ids);
}

export async function listDrawings(
  transaction: Knex.Transaction,
  projectId: string,
  query: PageQuery,
): Promise<Page<Drawing>> {
  await requireRole(transaction, projectId);
  return selectPage(selectDrawings(transaction).where('project_id', projectId), query);
}

async function resolveSupersededId(
  transaction: Knex.Transaction,
  input: DrawingInput,
): Promise<string | null> {
  if (input.supersedesDrawingId !== undefined) {
    return input.supersedesDrawingId;
  }
  const [current] = await selectDrawings(transaction)
    .where({ project_id: input.projectId, status: 'current' })
    .whereRaw('number_key = app.get_name_key(?)', [input.number]);
  return current?.id ?? null;
}

export async function saveDrawing(
  transaction: Knex.Transaction,
  id: string,
  input: DrawingInput,
): Promise<Drawing> {
  await requireRole(transaction, input.projectId, ['admin']);
  const [stored] = await findDrawings(transaction, [id]);

  if (stored) {
    const changedField = IMMUTABLE_FIELDS.find(field => stored[field] !== input[field]);
    if (changedField) {
      throw createFieldError(changedField, 'cannot be changed');
    }
    await transaction('drawings')
      .where({ id })
      .update({ folder: input.folder, title: input.title });
  } else {
    // An id that is taken in an invisible project inserts nothing, and ends as 404 below.
    await transaction('drawings')
      .insert({
        id,
        project_id: input.projectId,
        folder: input.folder,
        number: input.number,
        title: input.title,
        revision: input.revision,
        file_attachment_id: input.fileAttachmentId,
        supersedes_drawing_id: await resolveSupersededId(transaction, input),
      })
      .onConflict('id')
      .ignore();
  }
  return requireRow(await findDrawings(transaction, [id]), 'drawing', id);
}
