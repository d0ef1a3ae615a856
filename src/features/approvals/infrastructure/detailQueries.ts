import type { QualityRecord, RecordContent, RoadProject } from '../../../shared/domain/models';
import { getProcessName, getTeamName } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { findMemberByUserId } from '../../members';
import {
  findRecordDocument,
  findRecordSummary,
  getRecordState,
  getTeamReadiness,
  type ReadinessState,
  type ReadinessStep,
} from '../../records';
import { findWorkItem, getWorkItemPaths } from '../../work-items';
import { listAvailableActions, type RecordDetail } from '../domain/recordDetail';
import { listSubmissions, type Submission } from '../domain/submissions';

/** Returns `draft` or `missing` when the phone holds neither a server copy nor a submission. */
export function findRecordDetail(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  recordId: string,
): RecordDetail | 'draft' | 'missing' {
  const state = getRecordState(database, recordId);
  const { record, outboxItem, draft, content, files } = state;
  if (!content) return draft ? 'draft' : 'missing';

  return {
    ...getRecordLocation(database, content, record),
    id: recordId,
    record,
    outboxItem,
    content,
    files,
    sample: findSample(database, content),
    hasDraft: draft !== null,
    allowedActions: listAvailableActions(state, project, userId),
    isOrphaned: record?.status === 'returned' && !hasContractorAuthor(database, record),
  };
}

/** The server's copy keeps the work item as it was submitted, so that a later rename changes nothing. */
export function getRecordLocation(
  database: LocalDatabase,
  content: RecordContent,
  record: QualityRecord | null,
): Pick<Submission, 'workItemPath' | 'alignment'> {
  const submission = record && content === record ? listSubmissions(record).at(-1) : undefined;
  if (submission) return { workItemPath: submission.workItemPath, alignment: submission.alignment };
  const { workItemId } = content;
  return {
    workItemPath: getWorkItemPaths(database, [workItemId]).get(workItemId) ?? [],
    alignment: findWorkItem(database, workItemId)?.alignment ?? '',
  };
}

export function findSample(
  database: LocalDatabase,
  content: RecordContent,
): RecordDetail['sample'] {
  if (content.type !== 'teamFirstPiece' || !content.extra.sampleRecordId) return null;
  const sample = findRecordDocument(database, content.extra.sampleRecordId);
  return sample?.type === 'firstPiece' ? sample : null;
}

function hasContractorAuthor(database: LocalDatabase, record: QualityRecord): boolean {
  const member = findMemberByUserId(database, record.projectId, record.createdBy);
  // On a first sync, open records arrive before the members do.
  return !member || (member.status === 'active' && member.role === 'contractor');
}

function getLinkedRecordId(
  { extra }: RecordContent,
  stepType: ReadinessStep['type'],
): string | null {
  if (stepType === 'briefing' && 'briefingRecordId' in extra) return extra.briefingRecordId;
  return stepType === 'firstPiece' && 'sampleRecordId' in extra ? extra.sampleRecordId : null;
}

/** The record stands for its own step, and the records that it links to for theirs. */
export function listRecordSteps(database: LocalDatabase, recordId: string): ReadinessStep[] {
  const { record, content, outboxItem } = getRecordState(database, recordId);
  if (!content) return [];
  const uploadState = outboxItem?.state === 'pending' ? 'queued' : 'refused';
  const { steps } = getTeamReadiness(
    database,
    content.projectId,
    getProcessName(content),
    getTeamName(content),
  );

  return steps.map(step => {
    const isOwnStep = step.type === content.type;
    const stepRecordId = isOwnStep ? recordId : getLinkedRecordId(content, step.type);
    if (stepRecordId === null || stepRecordId === step.recordId) return step;
    if (isOwnStep && content !== record) return { type: step.type, state: uploadState, recordId };
    const summary = findRecordSummary(database, stepRecordId);
    // The three types of a step never have an instruction's status.
    return summary
      ? { type: step.type, state: summary.status as ReadinessState, recordId: summary.id }
      : step;
  });
}
