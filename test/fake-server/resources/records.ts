import Big from 'big.js';

import { canCreateRecord } from '../../../src/features/records/domain/workflow';
import type { QualityRecord, RecordInput } from '../../../src/shared/domain/models';
import { findRole, requireRole } from '../access';
import { createApiError, createFieldError } from '../errors';
import type { Call, Handlers, WithDefaults } from '../operations';
import { checkStakeOrder, deleteRow, getNextVersion, listRows, saveRow, selectPage } from '../rows';

export type RecordBody = WithDefaults<RecordInput>;

export function canReadRecord(call: Call, record: QualityRecord): boolean {
  const role = findRole(call, record.projectId);
  return (
    role !== undefined &&
    (record.status !== 'draft' || record.createdBy === call.userId || role === 'admin')
  );
}

export function requireRecord(call: Call, id: string): QualityRecord {
  const record = call.state.record.get(id);
  if (!record || !canReadRecord(call, record)) throw createApiError('not_found');
  return record;
}

export function checkAuthor(call: Call, record: QualityRecord): void {
  if (
    record.createdBy !== call.userId ||
    !canCreateRecord(requireRole(call, record.projectId), record.type)
  ) {
    throw createApiError('forbidden');
  }
}

export function checkEditable(call: Call, record: QualityRecord): void {
  checkAuthor(call, record);
  if (record.status !== 'draft' && record.status !== 'returned')
    throw createApiError('invalid_transition');
}

function checkReferences({ state, body }: Call<RecordBody>): void {
  if (state.workItem.get(body.workItemId)?.projectId !== body.projectId) {
    throw createFieldError('workItemId', 'must refer to a row of the same project');
  }
  for (const [key, id] of Object.entries(body.extra)) {
    if (
      key.endsWith('RecordId') &&
      id &&
      state.record.get(String(id))?.projectId !== body.projectId
    ) {
      throw createFieldError(`extra.${key}`, 'must refer to a row of the same project');
    }
  }
}

/** Adds the parts of `extra` that the server owns. */
export function completeExtra(body: RecordBody): object {
  if (body.type === 'instruction') return { ...body.extra, replyText: '' };
  if (body.type !== 'completionTest') return body.extra;
  const testItems = body.extra.testItems.map(item => ({
    ...item,
    passed: Big(item.measured).minus(item.designValue).abs().lte(item.tolerance),
  }));
  return { ...body.extra, testItems };
}

function saveRecord(call: Call<RecordBody>): QualityRecord {
  const { state, id, body, userId, timestamp } = call;
  checkStakeOrder(body.stakeFrom, body.stakeTo);
  if (body.type === 'standby' && Date.parse(body.extra.endAt) <= Date.parse(body.extra.startAt)) {
    throw createFieldError('extra.endAt', 'must be after startAt');
  }
  const role = requireRole(call, body.projectId);
  const stored = state.record.has(id) ? requireRecord(call, id) : undefined;
  if (stored) checkAuthor(call, stored);
  else if (!canCreateRecord(role, body.type)) throw createApiError('forbidden');

  const version = getNextVersion(call, 'record');
  if (stored) checkEditable(call, stored);
  if (stored && stored.type !== body.type) throw createFieldError('type', 'cannot be changed');
  checkReferences(call);

  const newDraft = {
    id,
    status: 'draft',
    serialNo: null,
    createdBy: userId,
    actions: [],
    attachments: [],
  };
  return saveRow(call, 'record', {
    ...(stored ?? newDraft),
    ...body,
    version,
    extra: completeExtra(body),
    dueAt: body.type === 'instruction' && body.dueAt ? new Date(body.dueAt).toISOString() : null,
    occurredAt: new Date(body.occurredAt ?? stored?.occurredAt ?? timestamp).toISOString(),
    updatedAt: timestamp,
  } as QualityRecord);
}

export const recordHandlers: Handlers = {
  getRecord: call => requireRecord(call, call.id),
  saveRecord,

  listRecords(call) {
    requireRole(call, call.id);
    const { type, status } = call.query;
    const records = listRows(call, 'record', call.id)
      .filter(record => canReadRecord(call, record))
      .filter(record => !type || record.type === type)
      .filter(record => !status || status.split(',').includes(record.status));
    return selectPage(call, records.reverse());
  },

  deleteRecord(call) {
    const record = requireRecord(call, call.id);
    if (record.createdBy !== call.userId) throw createApiError('forbidden');
    if (record.status !== 'draft') throw createApiError('invalid_transition');
    if (
      listRows(call, 'record', record.projectId).some(({ extra }) =>
        Object.values(extra).includes(record.id),
      )
    ) {
      throw createApiError('record_in_use');
    }
    deleteRow(call, 'record', record);
    record.attachments.forEach(attachment => call.state.file.delete(attachment.id));
  },
};
