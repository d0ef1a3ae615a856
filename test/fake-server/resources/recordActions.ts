import { randomUUID } from 'node:crypto';

import type { RequestedAction } from '../../../src/features/records/domain/workflow';
import type {
  ApiSchemas,
  ApprovalAction,
  QualityRecord,
  RecordType,
} from '../../../src/shared/domain/models';
import { getCallerName, requireRole } from '../access';
import { createApiError } from '../errors';
import type { Call, Handlers, WithDefaults } from '../operations';
import { getNextVersion, listRows, saveRow } from '../rows';
import { listRecordAttachments, submitFiles } from './recordFiles';
import {
  checkActionRules,
  checkActor,
  checkLinks,
  hasFailedTestItem,
  requireNextStatus,
} from './recordRules';
import { requireRecord } from './records';

type ActionCall = Call<WithDefaults<ApiSchemas['ActionInput']>>;

const SERIAL_PREFIXES: Record<RecordType, string> = {
  briefing: 'TB',
  firstPiece: 'FP',
  teamFirstPiece: 'TF',
  inspectionRequest: 'IR',
  concealedWork: 'CW',
  qualityCheck: 'QC',
  completionTest: 'CT',
  standby: 'SS',
  instruction: 'SI',
  patrol: 'PI',
};

export function formatSerialNo(type: RecordType, serialNumber: number): string {
  return `${SERIAL_PREFIXES[type]}-${String(serialNumber).padStart(4, '0')}`;
}

function allocateSerialNo(call: Call, { projectId, type }: QualityRecord): string {
  const numberedRecords = listRows(call, 'record', projectId).filter(
    record => record.type === type && record.serialNo,
  );
  return formatSerialNo(type, numberedRecords.length + 1);
}

function getWorkItemPath(call: Call, workItemId: string | null): string[] {
  const workItem = call.state.workItem.get(workItemId ?? '');
  return workItem ? [...getWorkItemPath(call, workItem.parentId), workItem.name] : [];
}

function createSnapshot(call: Call, record: QualityRecord): ApiSchemas['RecordSnapshot'] {
  const {
    id,
    projectId,
    type,
    serialNo,
    status,
    createdBy,
    updatedAt,
    version,
    actions,
    ...content
  } = record;
  return {
    ...content,
    workItemPath: getWorkItemPath(call, record.workItemId),
    alignment: call.state.workItem.get(record.workItemId)?.alignment ?? '',
    attachments: listRecordAttachments(call, id)
      .filter(attachment => !attachment.isRemoved)
      .map(attachment => ({ id: attachment.id, caption: attachment.caption })),
  };
}

function submitActionFiles(call: ActionCall, action: RequestedAction): string[] {
  if (action === 'submit') return submitFiles(call, 'submission');
  return action === 'reply' ? submitFiles(call, 'reply') : [];
}

function applyAction(call: ActionCall, action: RequestedAction): QualityRecord {
  const record = requireRecord(call, call.id);
  const comment = call.body.comment.trim();
  checkActor(call, record, action);
  const version = getNextVersion(call, 'record');
  const { lastActionId } = call.body;
  if (lastActionId && lastActionId !== record.actions.at(-1)?.id) {
    throw createApiError('version_conflict');
  }
  const status = requireNextStatus(call, record, action);
  checkActionRules(record, action, comment);
  if (action === 'submit') checkLinks(call.state.record, record);
  const attachmentIds = submitActionFiles(call, action);

  const timelineEntry: ApprovalAction = {
    id: randomUUID(),
    recordId: record.id,
    actorId: call.userId,
    actorName: getCallerName(call),
    actorRole: requireRole(call, record.projectId),
    action: record.status === 'returned' ? 'resubmit' : action,
    comment,
    at: call.timestamp,
    isOverride: action === 'approve' && hasFailedTestItem(record),
    attachmentIds,
    snapshot: action === 'submit' ? createSnapshot(call, record) : null,
  };
  return saveRow(call, 'record', {
    ...record,
    status,
    version,
    serialNo: record.serialNo ?? allocateSerialNo(call, record),
    extra: action === 'reply' ? { ...record.extra, replyText: comment } : record.extra,
    updatedAt: call.timestamp,
    actions: [...record.actions, timelineEntry],
    attachments: listRecordAttachments(call, record.id),
  } as QualityRecord);
}

export const recordActionHandlers: Handlers = {
  submitRecord: call => applyAction(call, 'submit'),
  approveRecord: call => applyAction(call, 'approve'),
  returnRecord: call => applyAction(call, 'return'),
  rejectRecord: call => applyAction(call, 'reject'),
  replyRecord: call => applyAction(call, 'reply'),
  closeRecord: call => applyAction(call, 'close'),
};
