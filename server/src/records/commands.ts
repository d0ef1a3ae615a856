import type { Knex } from 'knex';
import { selectValue } from '../database/connection.js';
import { requireRow } from '../database/rows.js';
import { createVersionConflictError, saveVersionedRow } from '../database/versionedRows.js';
import { ApiError, createFieldError } from '../http/errors.js';
import { requireRole } from '../members/roles.js';
import type { ActionInput, RequestedAction } from './actionSchemas.js';
import { getRecord } from './queries.js';
import type { QualityRecord, RecordInput } from './schemas.js';

interface RecordState extends Pick<QualityRecord, 'type' | 'status' | 'version'> {
  isAuthor: boolean;
  hasCreatorRole: boolean;
}

function selectRecordStates(
  transaction: Knex.Transaction,
): Knex.QueryBuilder<object, RecordState[]> {
  return transaction<object>('quality_records').select(
    'type',
    'status',
    'version',
    transaction.raw('created_by = app.get_user_id() as "isAuthor"'),
    transaction.raw('app.can_create_record(project_id, type) as "hasCreatorRole"'),
  );
}

/** Names the reason for which the policy `update_as_author` would silently match no row. */
function assertEditable(stored: RecordState, input: RecordInput): void {
  if (!stored.isAuthor || !stored.hasCreatorRole) {
    throw new ApiError(
      'forbidden',
      'a record can be changed only by its author, in the role that creates it',
    );
  }
  if (stored.version !== input.version) {
    throw createVersionConflictError(input.version);
  }
  if (stored.status !== 'draft' && stored.status !== 'returned') {
    throw new ApiError(
      'invalid_transition',
      `a record cannot be edited in status ${stored.status}`,
    );
  }
  if (stored.type !== input.type) {
    throw createFieldError('type', `cannot be changed from ${stored.type}`);
  }
}

export async function saveRecord(
  transaction: Knex.Transaction,
  id: string,
  input: RecordInput,
): Promise<QualityRecord> {
  await requireRole(transaction, input.projectId);
  const [stored] = await selectRecordStates(transaction).where({ id, project_id: input.projectId });
  if (stored) {
    assertEditable(stored, input);
  }

  await saveVersionedRow(transaction, {
    table: 'quality_records',
    id,
    projectId: input.projectId,
    expectedVersion: input.version,
    immutableValues: { type: input.type },
    values: {
      work_item_id: input.workItemId,
      stake_from: input.stakeFrom,
      stake_to: input.stakeTo,
      occurred_at: input.occurredAt,
      lat: input.lat,
      lng: input.lng,
      title: input.title,
      description: input.description,
      checkpoints: JSON.stringify(input.checkpoints),
      extra: JSON.stringify(input.extra),
      due_at: input.type === 'instruction' ? input.dueAt : null,
    },
  });
  return getRecord(transaction, id);
}

export async function deleteRecord(transaction: Knex.Transaction, id: string): Promise<void> {
  const deletedCount = await transaction('quality_records').where({ id }).delete();
  if (deletedCount === 1) {
    return;
  }
  const stored = requireRow(await selectRecordStates(transaction).where({ id }), 'record', id);
  throw stored.isAuthor
    ? new ApiError('invalid_transition', `a record cannot be deleted in status ${stored.status}`)
    : new ApiError('forbidden', 'a draft can be deleted only by its author');
}

export async function applyRecordAction(
  transaction: Knex.Transaction,
  id: string,
  action: RequestedAction,
  input: ActionInput,
): Promise<QualityRecord> {
  await selectValue(transaction, 'app.apply_record_action(?, ?, ?, ?, ?, ?)', [
    id,
    action,
    input.version,
    input.comment,
    input.attachmentIds ?? null,
    JSON.stringify(input.attachmentCaptions),
  ]);
  const record = await getRecord(transaction, id);

  // The record is locked from the action on, and an error rolls the action back.
  const precedingActionId = record.actions.at(-2)?.id;
  if (input.lastActionId && input.lastActionId !== precedingActionId) {
    throw new ApiError(
      'version_conflict',
      `lastActionId must be ${precedingActionId ?? 'absent'}, received ${input.lastActionId}`,
    );
  }
  return record;
}
