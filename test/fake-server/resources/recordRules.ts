import { getNextStatus, type RequestedAction } from '../../../src/features/records/domain/workflow';
import type { QualityRecord, RecordStatus, RecordType } from '../../../src/shared/domain/models';
import { requireRole } from '../access';
import { createApiError, createFieldError } from '../errors';
import type { Call } from '../operations';
import { checkAuthor } from './records';

const MIN_OVERRIDE_COMMENT_LENGTH = 5;
const MIN_COMMENT_LENGTHS: Partial<Record<RequestedAction, number>> = {
  return: 5,
  reject: 5,
  reply: 1,
};

const REQUIRED_EXTRA_KEYS: Partial<Record<RecordType, string[]>> = {
  firstPiece: ['workProcess'],
  teamFirstPiece: ['workProcess', 'teamName'],
  completionTest: ['testItems'],
  instruction: ['requirement'],
};

/** Throws unless the caller may request the action on this record in some status. */
export function checkActor(call: Call, record: QualityRecord, action: RequestedAction): void {
  if (action === 'submit') return checkAuthor(call, record);
  const role = requireRole(call, record.projectId, [
    action === 'reply' ? 'contractor' : 'supervisor',
  ]);
  const lastAction = record.actions.at(-1);
  if (
    role === 'supervisor' &&
    lastAction?.actorRole === 'contractor' &&
    lastAction.actorId === call.userId
  ) {
    throw createApiError('self_decision');
  }
}

export function requireNextStatus(
  call: Call,
  record: QualityRecord,
  action: RequestedAction,
): RecordStatus {
  const nextStatus = getNextStatus({
    type: record.type,
    status: record.status,
    action,
    role: requireRole(call, record.projectId),
    isAuthor: record.createdBy === call.userId,
    isLastActor: record.actions.at(-1)?.actorId === call.userId,
  });
  if (!nextStatus) throw createApiError('invalid_transition');
  return nextStatus;
}

export function hasFailedTestItem(record: QualityRecord): boolean {
  return record.type === 'completionTest' && record.extra.testItems.some(item => !item.passed);
}

function checkSubmission({ type, extra }: QualityRecord): void {
  for (const [key, value] of Object.entries(extra)) {
    if (REQUIRED_EXTRA_KEYS[type]?.includes(key) && String(value).trim() === '') {
      throw createFieldError(`extra.${key}`, 'is required to submit');
    }
  }
}

const LINK_RULES: Record<string, (linked: QualityRecord) => boolean> = {
  briefingRecordId: ({ type }) => type === 'briefing',
  sampleRecordId: ({ type, status }) => type === 'firstPiece' && status === 'approved',
  sourceRecordId: ({ type }) => type === 'patrol' || type === 'standby',
};

export function checkLinks(records: Map<string, QualityRecord>, { extra }: QualityRecord): void {
  for (const [key, value] of Object.entries(extra)) {
    const linkedRecord = records.get(String(value));
    if (linkedRecord && LINK_RULES[key]?.(linkedRecord) === false) {
      throw createFieldError(`extra.${key}`, 'must refer to a record of another type or status');
    }
  }
}

function checkApproval(record: QualityRecord, commentLength: number): void {
  const hasPhoto = record.attachments.some(({ kind, isRemoved }) => kind === 'photo' && !isRemoved);
  if (record.type === 'concealedWork' && !hasPhoto) throw createApiError('photo_required');
  if (hasFailedTestItem(record) && commentLength < MIN_OVERRIDE_COMMENT_LENGTH) {
    throw createApiError('override_comment_required');
  }
}

export function checkActionRules(
  record: QualityRecord,
  action: RequestedAction,
  comment: string,
): void {
  const commentLength = Array.from(comment).length;
  if (commentLength < (MIN_COMMENT_LENGTHS[action] ?? 0)) throw createApiError('comment_required');
  if (action === 'submit') checkSubmission(record);
  if (action === 'approve') checkApproval(record, commentLength);
}
