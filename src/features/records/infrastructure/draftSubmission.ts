import { t } from 'i18next';

import { BYTES_PER_MEGABYTE } from '../../../shared/domain/limits';
import type { QualityRecord, RecordContent } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import { getProcessName } from '../../../shared/domain/recordFields';
import { describeFailure, UserFacingError } from '../../../shared/i18n/describeError';
import { deleteDraft } from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import {
  NEW_VERSION,
  type SubmitOperation,
} from '../../../shared/infrastructure/outbox/operations';
import {
  insertOutboxItem,
  type OutboxRequest,
  updateOutboxItem,
} from '../../../shared/infrastructure/outbox/outboxStore';
import type { RecordFormValues } from '../domain/recordForm';
import { listContentWarnings, shouldFollowFirstPiece } from '../domain/submissionWarnings';
import { getFirstPieceWarning } from '../readiness';
import { RECORD_TYPE_DEFINITIONS } from '../types/definitions';
import type { RecordDraft } from './recordDrafts';
import { findLinkedRecord, hasDanglingLink } from './recordLinks';

const MAX_REQUEST_BYTES = 2 * BYTES_PER_MEGABYTE;

function parseContent(values: RecordFormValues): RecordContent {
  return RECORD_TYPE_DEFINITIONS[values.type].schema.parse(values);
}

function listBriefingWarnings(
  database: LocalDatabase,
  { extra: { briefingRecordId, teamName } }: RecordContent<'firstPiece' | 'teamFirstPiece'>,
): string[] {
  const briefing = briefingRecordId === null ? null : findLinkedRecord(database, briefingRecordId);
  if (!briefing) return [t('records.submission.warnings.noBriefing')];
  if (briefing.teamName && teamName && !isSameName(briefing.teamName, teamName)) {
    return [t('records.submission.warnings.otherTeamBriefing', { team: briefing.teamName })];
  }
  return briefing.status === 'approved'
    ? []
    : [t('records.submission.warnings.unapprovedBriefing')];
}

export function listMissingSteps(database: LocalDatabase, content: RecordContent): string[] {
  if (shouldFollowFirstPiece(content.type)) {
    const warning = getFirstPieceWarning(database, {
      ...content,
      processName: getProcessName(content),
    });
    return warning ? [t('records.submission.warnings.noFirstPiece')] : [];
  }
  if (content.type !== 'firstPiece' && content.type !== 'teamFirstPiece') return [];

  const isSampleMissing = content.type === 'teamFirstPiece' && !content.extra.sampleRecordId;
  return [
    ...listBriefingWarnings(database, content),
    ...(isSampleMissing ? [t('records.submission.warnings.noSample')] : []),
  ];
}

/** Returns the warnings about valid `values`. Throws when the server would refuse their size. */
export function reviewSubmission(database: LocalDatabase, values: RecordFormValues): string[] {
  const content = parseContent(values);
  if (new TextEncoder().encode(JSON.stringify(content)).length > MAX_REQUEST_BYTES) {
    throw new UserFacingError(describeFailure('request_too_large'));
  }
  return [
    ...listContentWarnings(content, values.files),
    ...listMissingSteps(database, content),
    ...(hasDanglingLink(database, content) ? [t('records.submission.warnings.linkOmitted')] : []),
  ];
}

function createOperation(
  { values, baseVersion }: RecordDraft,
  content: RecordContent,
): SubmitOperation {
  return {
    kind: 'submit',
    entity: 'record',
    content,
    version: baseVersion ?? NEW_VERSION,
    comment: values.comment.trim(),
    files: values.files,
  };
}

function createRequest(recordId: string, payload: SubmitOperation): OutboxRequest {
  const { projectId, title } = payload.content;
  return { projectId, entityId: recordId, title, payload };
}

function omitLinks(values: RecordFormValues): RecordFormValues {
  return { ...values, extra: { ...values.extra, briefingRecordId: null, sourceRecordId: null } };
}

export function submitDraft(workspace: Workspace, draft: RecordDraft): void {
  const { values } = draft;
  const shouldOmitLinks = hasDanglingLink(workspace.database, parseContent(values));
  const content = parseContent(shouldOmitLinks ? omitLinks(values) : values);
  const operation = createOperation(draft, content);
  workspace.enqueueWrite(createRequest(draft.id, operation), transaction =>
    deleteDraft(transaction, 'record', draft.id),
  );
}

/** Holds all of a draft. Until it is valid, `content` is the server's with the draft's main text. */
function createKeptOperation(draft: RecordDraft, record: QualityRecord): SubmitOperation {
  const { values } = draft;
  const { data: content } = RECORD_TYPE_DEFINITIONS[values.type].schema.safeParse(values);
  if (content) return createOperation(draft, content);

  const { actions, attachments, ...serverContent } = record;
  const partialContent = {
    ...serverContent,
    title: values.title.trim() || serverContent.title,
    description: values.description,
  };
  return { ...createOperation(draft, partialContent), formValues: values };
}

/** Moves a draft that the server's copy has superseded to the copies that Profile keeps. */
export function keepSupersededDraft(
  workspace: Workspace,
  itemId: string,
  draft: RecordDraft,
  record: QualityRecord,
): void {
  const request = createRequest(draft.id, createKeptOperation(draft, record));
  const createdAt = workspace.serverClock.getTimestamp();
  workspace.database.transaction(transaction => {
    insertOutboxItem(transaction, { ...request, id: itemId, createdAt });
    updateOutboxItem(transaction, itemId, {
      state: 'kept',
      lastError: { code: 'version_conflict' },
    });
    deleteDraft(transaction, 'record', draft.id);
  });
  workspace.notifyDataChanged();
}
