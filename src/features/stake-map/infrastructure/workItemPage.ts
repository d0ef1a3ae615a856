import { and, eq, notInArray } from 'drizzle-orm';

import type { RecordType, RoadProject, WorkItem } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
  workItemTable,
} from '../../../shared/infrastructure/database/schema';
import { listOutboxHeaders } from '../../../shared/infrastructure/outbox/outboxStore';
import { createAwaitingCondition } from '../../records';
import { listWithAncestors, sortWorkItems } from '../../work-items';
import { countApprovedRecords, type RecordCount } from '../domain/workItemProgress';
import { createSubtreeCondition } from './recordConditions';
import { listRecordCounts } from './recordCounts';
import { listWorkItemSteps, type WorkItemStep } from './workItemSteps';

export type NextStep =
  | { kind: 'act'; record: RecordSummary }
  | { kind: 'draft' | 'awaitFirstPiece'; recordId: string }
  | { kind: 'create'; type: RecordType }
  | { kind: 'document' | 'edit' };

export interface WorkItemPage {
  /** Is archived also when one of its ancestors is. */
  workItem: WorkItem;
  /** From the unit down to the parent. */
  ancestors: WorkItem[];
  children: WorkItem[];
  counts: RecordCount[];
  approvedCount: number;
  steps: WorkItemStep[];
  nextStep: NextStep | null;
}

function isStepStarted({ localEntry, processRecord, sample, status }: WorkItemStep): boolean {
  if (status === 'rejected') return localEntry !== null;
  return Boolean(status ?? processRecord ?? sample ?? localEntry);
}

function findDraftStep(steps: WorkItemStep[]): NextStep | null {
  const draft = steps.find(step => step.localEntry?.hasDraft)?.localEntry;
  return draft ? { kind: 'draft', recordId: draft.id } : null;
}

/** Returns the step after the furthest one that is approved or on its way, or null at the end. */
function getContractorStep(steps: WorkItemStep[]): NextStep | null {
  const lastIndex = steps.findLastIndex(isStepStarted);
  const lastStep = steps[lastIndex];
  if (lastStep?.type === 'firstPiece') {
    // A team's first piece starts from the approved sample, so it cannot be prepared meanwhile.
    const pendingRecord =
      lastStep.localEntry ?? lastStep.records.find(record => record.status === 'submitted');
    if (pendingRecord) return { kind: 'awaitFirstPiece', recordId: pendingRecord.id };
  }
  const nextStep = steps[lastIndex + 1];
  return nextStep ? { kind: 'create', type: nextStep.type } : null;
}

/** Returns the oldest record on which the user must act and has no action waiting to upload. */
function findAwaitingRecord(
  database: LocalDatabase,
  role: 'contractor' | 'supervisor',
  userId: string,
  workItem: WorkItem,
): RecordSummary | undefined {
  const queuedIds = listOutboxHeaders(database, {
    projectId: workItem.projectId,
    states: ['pending'],
  }).map(item => item.entityId);
  return database
    .select()
    .from(recordSummaryTable)
    .where(
      and(
        createSubtreeCondition(workItem),
        createAwaitingCondition(role, userId),
        notInArray(recordSummaryTable.id, queuedIds),
      ),
    )
    .orderBy(recordSummaryTable.statusChangedAt)
    .limit(1)
    .get();
}

function findNextStep(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  { approvedCount, children, steps, workItem }: Omit<WorkItemPage, 'nextStep'>,
): NextStep | null {
  if (project.archived || project.role === 'admin') return null;
  const record = findAwaitingRecord(database, project.role, userId, workItem);
  if (record) return { kind: 'act', record };
  if (workItem.archived) return null;
  // Once work is under way, each part is at a step of its own.
  if (children.length > 0 && approvedCount > 0) return findDraftStep(steps);
  if (project.role === 'contractor') return findDraftStep(steps) ?? getContractorStep(steps);
  return steps.at(-1)?.status === 'approved' ? null : { kind: 'create', type: 'patrol' };
}

function getFallbackStep(project: RoadProject, approvedCount: number): NextStep | null {
  if (approvedCount > 0) return { kind: 'document' };
  return project.role === 'admin' && !project.archived ? { kind: 'edit' } : null;
}

export function getWorkItemPage(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  workItemId: string,
): WorkItemPage | null {
  const [node] = listWithAncestors(database, [workItemId]);
  if (!node) return null;

  const { ancestors } = node;
  const archived = [node.workItem, ...ancestors].some(workItem => workItem.archived);
  const workItem = { ...node.workItem, archived };
  const counts = listRecordCounts(database, workItem);
  const approvedCount = countApprovedRecords(counts);
  const isChild = and(
    eq(workItemTable.projectId, project.id),
    eq(workItemTable.parentId, workItemId),
  );
  const children = sortWorkItems(database.select().from(workItemTable).where(isChild).all());
  const steps = listWorkItemSteps(database, workItem, counts, children.length > 0);
  const page = { workItem, counts, approvedCount, steps, ancestors, children };
  return {
    ...page,
    nextStep:
      findNextStep(database, project, userId, page) ?? getFallbackStep(project, approvedCount),
  };
}
