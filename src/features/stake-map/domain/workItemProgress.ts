import type { RecordStatus, RecordType } from '../../../shared/domain/models';
import { CONTRACTOR_TYPES, OPEN_STATUSES } from '../../../shared/domain/recordFields';

export interface RecordCount {
  type: RecordType;
  status: RecordStatus;
  recordCount: number;
}

/** Most urgent first. */
const STEP_STATUSES = ['returned', 'submitted', 'approved', 'rejected'] as const;

export type StepStatus = (typeof STEP_STATUSES)[number];

type WorkItemProgress =
  { type: RecordType; status: StepStatus } | { type: 'instruction'; status: 'issued' };

/** Counts every status unless `statuses` is given. */
export function sumRecordCounts(
  counts: RecordCount[],
  type: RecordType,
  statuses?: readonly RecordStatus[],
): number {
  return counts
    .filter(count => count.type === type && (statuses?.includes(count.status) ?? true))
    .reduce((total, { recordCount }) => total + recordCount, 0);
}

export function countApprovedRecords(counts: RecordCount[]): number {
  return counts
    .filter(({ status }) => status === 'approved')
    .reduce((total, { recordCount }) => total + recordCount, 0);
}

export function getStepStatus(counts: RecordCount[], type: RecordType): StepStatus | null {
  return STEP_STATUSES.find(status => sumRecordCounts(counts, type, [status]) > 0) ?? null;
}

/** Returns the most urgent status and the furthest step that has it, or null before any work. */
export function getWorkItemProgress(counts: RecordCount[]): WorkItemProgress | null {
  if (sumRecordCounts(counts, 'instruction', OPEN_STATUSES) > 0)
    return { type: 'instruction', status: 'issued' };
  for (const status of STEP_STATUSES) {
    const type = CONTRACTOR_TYPES.findLast(
      stepType => sumRecordCounts(counts, stepType, [status]) > 0,
    );
    if (type) return { type, status };
  }
  return null;
}
