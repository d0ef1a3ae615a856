import { and, eq } from 'drizzle-orm';

import type { RecordType, WorkItem } from '../../../shared/domain/models';
import { getNameKey } from '../../../shared/domain/names';
import { CONTRACTOR_TYPES } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import { findApprovedSample, listLocalEntries, type RecordListEntry } from '../../records';
import {
  getStepStatus,
  type RecordCount,
  type StepStatus,
  sumRecordCounts,
} from '../domain/workItemProgress';
import { createSubtreeCondition } from './recordConditions';

const MAX_LISTED_RECORD_COUNT = 4;
/** Approved once for a process, these hold for every work item of that process. */
const PROCESS_WIDE_TYPES: RecordType[] = ['briefing', 'firstPiece', 'teamFirstPiece'];

export interface WorkItemStep {
  type: RecordType;
  /** Null when the work item has no record of this type. */
  status: StepStatus | null;
  /** The step's records when there are few, and otherwise none. */
  records: RecordSummary[];
  /** For a step without records, the process's approved record on another work item. */
  processRecord: RecordSummary | null;
  /** For the team first piece, the approved sample, whose team needs no second piece. */
  sample: RecordSummary | null;
  /** The user's draft or queued submission. */
  localEntry: RecordListEntry | null;
  /** True for a step that work must start with, when a later step has records and it has none. */
  isSkipped: boolean;
}

function listStepRecords(
  database: LocalDatabase,
  workItem: WorkItem,
  type: RecordType,
  counts: RecordCount[],
): RecordSummary[] {
  const recordCount = sumRecordCounts(counts, type);
  if (recordCount === 0 || recordCount > MAX_LISTED_RECORD_COUNT) return [];
  return database
    .select()
    .from(recordSummaryTable)
    .where(and(createSubtreeCondition(workItem), eq(recordSummaryTable.type, type)))
    .orderBy(recordSummaryTable.serialNo)
    .all();
}

function findProcessRecord(
  database: LocalDatabase,
  { id, projectId, workProcess }: WorkItem,
  type: RecordType,
): RecordSummary | null {
  if (workProcess === '' || !PROCESS_WIDE_TYPES.includes(type)) return null;
  if (type === 'firstPiece') return findApprovedSample(database, projectId, workProcess, id);
  const table = recordSummaryTable;
  const condition = and(
    eq(table.projectId, projectId),
    eq(table.type, type),
    eq(table.processKey, getNameKey(workProcess)),
    eq(table.status, 'approved'),
  );
  return database.select().from(table).where(condition).limit(1).get() ?? null;
}

/** Returns the work item's own approved first piece, or else its process's, if it names a team. */
function findTeamSample(database: LocalDatabase, workItem: WorkItem): RecordSummary | null {
  const { status, type, workItemId } = recordSummaryTable;
  const ownSample = database
    .select()
    .from(recordSummaryTable)
    .where(and(eq(workItemId, workItem.id), eq(status, 'approved'), eq(type, 'firstPiece')))
    .get();
  const sample = ownSample ?? findProcessRecord(database, workItem, 'firstPiece');
  return sample?.teamName ? sample : null;
}

/** Returns the steps from briefing to completion test. */
export function listWorkItemSteps(
  database: LocalDatabase,
  workItem: WorkItem,
  counts: RecordCount[],
  hasChildren: boolean,
): WorkItemStep[] {
  const localEntries = listLocalEntries(database, workItem.projectId).filter(
    entry => entry.workItemId === workItem.id,
  );
  const lastStartedIndex = CONTRACTOR_TYPES.findLastIndex(
    type => sumRecordCounts(counts, type) > 0,
  );
  return CONTRACTOR_TYPES.map((type, index) => {
    const status = getStepStatus(counts, type);
    const processRecord = status ? null : findProcessRecord(database, workItem, type);
    return {
      type,
      status,
      processRecord,
      sample: type === 'teamFirstPiece' ? findTeamSample(database, workItem) : null,
      records: listStepRecords(database, workItem, type, counts),
      localEntry: localEntries.find(entry => entry.type === type) ?? null,
      isSkipped:
        // A child may follow its process's approved record outside this subtree.
        !hasChildren &&
        !status &&
        !processRecord &&
        index < lastStartedIndex &&
        (type === 'briefing' || type === 'firstPiece'),
    };
  });
}
