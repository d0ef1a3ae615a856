import type { Account, RecordType, RoadProject } from '../../../shared/domain/models';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import type { RecordPreset } from '../../../shared/navigation/routes';
import {
  createBlankValues,
  getCopiedValues,
  getRecordFormValues,
  type RecordFormValues,
} from '../domain/recordForm';
import { canCreateRecord, canEditRecord } from '../domain/workflow';
import { RECORD_TYPE_DEFINITIONS } from '../types/definitions';
import type { RecordDraft } from './recordDrafts';
import { getRecordState, type RecordState } from './recordQueries';
import { changeRecordSubject, linkApprovedSample, omitLostReferences } from './recordSubject';

type EditorWorkspace = Pick<Workspace, 'database' | 'serverClock'>;

export interface EditorRequest {
  project: RoadProject;
  author: Account;
  recordId: string;
  /** Set for a new record. */
  type?: RecordType;
  preset?: RecordPreset;
}

type BlockReason =
  'archived' | 'contractorOnly' | 'supervisorOnly' | 'missing' | 'queued' | 'refused' | 'locked';

export type EditorSession =
  | { status: 'editable'; state: RecordState; initialDraft: RecordDraft }
  | { status: 'blocked'; state: RecordState; reason: BlockReason; type?: RecordType };

/** "Raise instruction" carries over the work item, stakes and findings of a patrol or standby. */
function applySourceRecord(
  { database }: EditorWorkspace,
  values: RecordFormValues,
  sourceRecordId: string,
): RecordFormValues {
  const { content: source } = getRecordState(database, sourceRecordId);
  if (!source) return values;
  const findings = source.type === 'patrol' ? source.extra.findings : '';
  return {
    ...changeRecordSubject(database, values, { workItemId: source.workItemId }),
    stakeFrom: source.stakeFrom,
    stakeTo: source.stakeTo,
    description: findings || source.description,
    extra: { ...values.extra, sourceRecordId },
  };
}

function createInitialValues(
  workspace: EditorWorkspace,
  type: RecordType,
  { project, author, preset = {} }: EditorRequest,
): RecordFormValues {
  const { database, serverClock } = workspace;
  const original = preset.copiedRecordId && getRecordState(database, preset.copiedRecordId).content;
  if (original) return getCopiedValues(original, serverClock.getTimestamp(), author.displayName);

  const blankValues = createBlankValues(project.id, type, serverClock.getTimestamp());
  const presetValues = {
    ...blankValues,
    stakeFrom: preset.stakeFrom ?? '',
    stakeTo: preset.stakeTo ?? '',
    extra: {
      ...blankValues.extra,
      ...RECORD_TYPE_DEFINITIONS[type].getInitialExtra?.(project, author),
      attendees: preset.attendees ?? [],
    },
  };
  return preset.sourceRecordId
    ? applySourceRecord(workspace, presetValues, preset.sourceRecordId)
    : changeRecordSubject(database, presetValues, preset);
}

function findBlockReason(
  { record, outboxItem, draft }: RecordState,
  type: RecordType,
  { project, author }: EditorRequest,
): BlockReason | null {
  if (project.archived) return 'archived';
  if (!canCreateRecord(project.role, type)) {
    return canCreateRecord('contractor', type) ? 'contractorOnly' : 'supervisorOnly';
  }
  if (outboxItem?.state === 'pending') return 'queued';
  if (outboxItem?.state === 'failed' && outboxItem.payload.kind === 'submit') return 'refused';
  if (outboxItem) return 'locked';
  // A draft of a record that has moved on still opens, so that its author sees the conflict.
  return record && !draft && !canEditRecord(record, project, author.id) ? 'locked' : null;
}

/** Reads what an editor starts from. It writes nothing, so an untouched editor leaves no draft. */
export function startEditorSession(
  workspace: EditorWorkspace,
  request: EditorRequest,
): EditorSession {
  const state = getRecordState(workspace.database, request.recordId);
  const { draft, record, content, files } = state;
  const type = draft?.values.type ?? content?.type ?? request.type;
  if (!type) return { status: 'blocked', state, reason: 'missing' };

  const reason = findBlockReason(state, type, request);
  if (reason) return { status: 'blocked', state, reason, type };

  const values =
    draft?.values ??
    (record ? getRecordFormValues(record, files) : createInitialValues(workspace, type, request));
  // During a first sync, a returned record arrives before the approved sample that it links to.
  const isAcceptedByServer = record !== null && values.refusal === null;
  const validValues = isAcceptedByServer ? values : omitLostReferences(workspace.database, values);
  const initialDraft = {
    id: request.recordId,
    values: linkApprovedSample(workspace.database, validValues),
    baseVersion: draft ? draft.baseVersion : (record?.version ?? null),
  };
  return { status: 'editable', state, initialDraft };
}
