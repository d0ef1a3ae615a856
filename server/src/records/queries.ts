import type { Knex } from 'knex';
import { ATTACHMENT_JSON } from '../attachments/queries.js';
import { selectPage } from '../database/pagination.js';
import { requireRow } from '../database/rows.js';
import { JsonText } from '../http/jsonText.js';
import { requireRole } from '../members/roles.js';
import type { QualityRecord, RecordListQuery } from './schemas.js';

// Subqueries, not joins: PostgreSQL evaluates them only for the rows that remain after LIMIT.
export const RECORD_COLUMNS = `
  id,
  project_id as "projectId",
  type,
  serial_no as "serialNo",
  work_item_id as "workItemId",
  stake_from as "stakeFrom",
  stake_to as "stakeTo",
  app.format_timestamp(occurred_at) as "occurredAt",
  lat,
  lng,
  title,
  description,
  checkpoints,
  app.get_record_extra(type, extra, reply_text) as extra,
  status,
  app.format_timestamp(due_at) as "dueAt",
  created_by as "createdBy",
  app.format_timestamp(updated_at) as "updatedAt",
  version,
  to_json(array(
    select json_build_object(
      'id', id,
      'recordId', record_id,
      'actorId', actor_id,
      'actorName', actor_name,
      'actorRole', actor_role,
      'action', action,
      'comment', comment,
      'at', app.format_timestamp(at),
      'isOverride', is_override,
      'attachmentIds', attachment_ids,
      'snapshot', snapshot
    )
    from approval_actions
    where record_id = quality_records.id
    order by record_version
  )) as actions,
  to_json(array(
    select ${ATTACHMENT_JSON}
    from attachments
    where record_id = quality_records.id
      and (is_submitted or (purpose = 'submission' and not is_removed))
    order by is_removed, sort_index
  )) as attachments`;

function selectRecords(transaction: Knex.Transaction): Knex.QueryBuilder<object, QualityRecord[]> {
  return transaction<object>('quality_records').select(transaction.raw(RECORD_COLUMNS));
}

export async function findRecords(
  transaction: Knex.Transaction,
  ids: string[],
): Promise<QualityRecord[]> {
  return selectRecords(transaction).whereIn('id', ids);
}

export async function getRecord(transaction: Knex.Transaction, id: string): Promise<QualityRecord> {
  // Every write ends with this query, and planning takes longer than running it. With a name it is
  // a prepared statement, which each connection plans once.
  const records = await selectRecords(transaction).where({ id }).options({ name: 'get_record' });
  return requireRow(records, 'record', id);
}

/** Passes PostgreSQL's JSON through: parsing and serializing it again is most of a page's cost. */
export async function listRecords(
  transaction: Knex.Transaction,
  projectId: string,
  query: RecordListQuery,
): Promise<JsonText> {
  const records = transaction('quality_records')
    .select(
      transaction.raw(
        `(select to_json(record)::text from (select ${RECORD_COLUMNS}) as record) as json`,
      ),
    )
    .where('project_id', projectId);
  if (query.type) {
    records.where('type', query.type);
  }
  if (query.status) {
    records.whereIn('status', query.status);
  }
  const page = await selectPage<{ json: string }>(records, query, 'desc');

  // A visible row proves membership, which saves this frequent route a round trip.
  if (page.items.length === 0) {
    await requireRole(transaction, projectId);
  }
  const itemsJson = page.items.map(item => item.json).join(',');
  return new JsonText(`{"items":[${itemsJson}],"nextCursor":${JSON.stringify(page.nextCursor)}}`);
}
