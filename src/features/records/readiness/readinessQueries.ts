import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { RecordType } from '../../../shared/domain/models';
import { getNameKey } from '../../../shared/domain/names';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable as records,
} from '../../../shared/infrastructure/database/schema';
import { evaluateReadiness, type Readiness, type ReadinessStep } from './readinessRules';
import { listStepCandidates } from './stepCandidates';

/** A step's `record` is null when it is missing, or when its record exists only on this phone. */
type TeamReadiness = Readiness<ReadinessStep & { record: RecordSummary | null }>;

export interface FirstPieceWarning {
  /** The process's approved sample on another work item. */
  sample: RecordSummary | null;
}

/** Returns the first match in the order of `preferences`, with the latest change breaking ties. */
function findLatestSummary(
  database: LocalDatabase,
  condition: SQL | undefined,
  preferences: SQL[] = [],
): RecordSummary | null {
  const summary = database
    .select()
    .from(records)
    .where(condition)
    .orderBy(...preferences.map(desc), desc(records.statusChangedAt))
    .limit(1)
    .get();
  return summary ?? null;
}

function createProcessCondition(
  projectId: string,
  type: RecordType,
  processKey: string,
): SQL | undefined {
  return and(
    eq(records.projectId, projectId),
    eq(records.type, type),
    eq(records.processKey, processKey),
  );
}

export function getTeamReadiness(
  database: LocalDatabase,
  projectId: string,
  processName: string,
  teamName: string,
): TeamReadiness {
  const candidates = listStepCandidates(database, projectId, getNameKey(processName));
  const { steps, isCleared } = evaluateReadiness(candidates, getNameKey(teamName));
  const recordIds = steps.flatMap(step => step.recordId ?? []);
  const summaries = database.select().from(records).where(inArray(records.id, recordIds)).all();
  return {
    isCleared,
    steps: steps.map(step => ({
      ...step,
      record: summaries.find(summary => summary.id === step.recordId) ?? null,
    })),
  };
}

/** Returns the process's approved first piece on the work item, or else its latest approved one. */
export function findApprovedSample(
  database: LocalDatabase,
  projectId: string,
  processName: string,
  workItemId: string | null,
): RecordSummary | null {
  const processKey = getNameKey(processName);
  if (processKey === '') return null;
  return findLatestSummary(
    database,
    and(
      createProcessCondition(projectId, 'firstPiece', processKey),
      eq(records.status, 'approved'),
    ),
    workItemId ? [eq(records.workItemId, workItemId)] : [],
  );
}

/**
 * Returns the briefing that a first piece follows: the team's own before one that names no team,
 * and an approved one before one that is still open. Without `teamName`, any team's counts.
 */
export function findLatestBriefing(
  database: LocalDatabase,
  projectId: string,
  processName: string,
  teamName: string,
): RecordSummary | null {
  const processKey = getNameKey(processName);
  const teamKey = getNameKey(teamName);
  if (processKey === '') return null;
  return findLatestSummary(
    database,
    and(
      createProcessCondition(projectId, 'briefing', processKey),
      teamKey === '' ? undefined : inArray(records.teamKey, [teamKey, '']),
      inArray(records.status, ['approved', 'submitted', 'returned']),
    ),
    [eq(records.teamKey, teamKey), eq(records.status, 'approved')],
  );
}

/** Returns null when the work item has an approved first piece of its own. */
export function getFirstPieceWarning(
  database: LocalDatabase,
  record: Pick<RecordSummary, 'projectId' | 'workItemId' | 'processName'>,
): FirstPieceWarning | null {
  const ownFirstPiece = findLatestSummary(
    database,
    and(
      eq(records.workItemId, record.workItemId),
      eq(records.status, 'approved'),
      eq(records.type, 'firstPiece'),
    ),
  );
  if (ownFirstPiece) return null;
  return { sample: findApprovedSample(database, record.projectId, record.processName, null) };
}
