import { and, asc, desc, eq, ne } from 'drizzle-orm';

import type { RecordContent, RecordType } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import { getProcessName, getTeamName } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type OutboxItem,
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import type { OutboxState } from '../../../shared/infrastructure/outbox/operations';
import {
  listOutboxItems,
  UNSETTLED_STATES,
} from '../../../shared/infrastructure/outbox/outboxStore';
import type { RecordFormValues } from '../domain/recordForm';
import { findLatestBriefing } from '../readiness';
import { findRecordSummary } from './recordQueries';

// A record may link to a queued submission, because the outbox sends the linked record first.

const MAX_BRIEFING_CHOICE_COUNT = 300;

type BriefingChoice = Pick<RecordSummary, 'id' | 'title' | 'serialNo' | 'teamName' | 'status'> & {
  outboxState?: OutboxState;
};

type LinkedRecord = BriefingChoice &
  Pick<RecordSummary, 'type' | 'occurredAt' | 'processName' | 'signatureCount' | 'sourceRecordId'>;

function summarizeSubmissions(items: OutboxItem[]): LinkedRecord[] {
  return items.flatMap(({ entityId, payload, state }) => {
    if (payload.kind !== 'submit') return [];
    const { content } = payload;
    return {
      id: entityId,
      type: content.type,
      title: content.title,
      occurredAt: content.occurredAt,
      processName: getProcessName(content),
      teamName: getTeamName(content),
      signatureCount: content.type === 'briefing' ? content.extra.signatures.length : 0,
      sourceRecordId: content.type === 'instruction' ? content.extra.sourceRecordId : null,
      status: 'draft',
      serialNo: null,
      outboxState: state,
    };
  });
}

/** Returns the pending submissions of records that have no server copy yet, oldest first. */
function listQueuedRecords(
  database: LocalDatabase,
  type: RecordType,
  projectId?: string,
): LinkedRecord[] {
  return summarizeSubmissions(
    listOutboxItems(database, { projectId, entity: 'record', states: ['pending'] }),
  ).filter(record => record.type === type && !findRecordSummary(database, record.id));
}

/** Returns the server copy, or else the user's submission. */
export function findLinkedRecord(database: LocalDatabase, recordId: string): LinkedRecord | null {
  const summary = findRecordSummary(database, recordId);
  if (summary) return summary;
  const items = listOutboxItems(database, { entityId: recordId, states: UNSETTLED_STATES });
  return summarizeSubmissions(items).at(-1) ?? null;
}

/** Returns the briefings that a first piece can follow, latest first. */
export function listRecentBriefings(database: LocalDatabase, projectId: string): BriefingChoice[] {
  const { id, title, serialNo, teamName, status, type, occurredAt } = recordSummaryTable;
  const serverCopies = database
    .select({ id, title, serialNo, teamName, status })
    .from(recordSummaryTable)
    .where(
      and(
        eq(recordSummaryTable.projectId, projectId),
        eq(type, 'briefing'),
        ne(status, 'rejected'),
      ),
    )
    .orderBy(desc(occurredAt))
    .limit(MAX_BRIEFING_CHOICE_COUNT)
    .all();
  return [...listQueuedRecords(database, 'briefing', projectId).reverse(), ...serverCopies];
}

/** A queued briefing is the latest, so only an approved one of the same team precedes it. */
export function suggestBriefingId(
  database: LocalDatabase,
  { projectId, extra: { workProcess, teamName } }: RecordFormValues,
): string | null {
  if (workProcess.trim() === '') return null;
  const isTeamMatch = (briefing: LinkedRecord): boolean =>
    teamName.trim() === '' || isSameName(briefing.teamName, teamName);
  const serverCopy = findLatestBriefing(database, projectId, workProcess, teamName);
  if (serverCopy?.status === 'approved' && isTeamMatch(serverCopy)) return serverCopy.id;

  const queuedBriefings = listQueuedRecords(database, 'briefing', projectId)
    .filter(briefing => isSameName(briefing.processName, workProcess))
    .reverse();
  const teamlessBriefing = queuedBriefings.find(briefing => briefing.teamName === '');
  return (queuedBriefings.find(isTeamMatch) ?? serverCopy ?? teamlessBriefing)?.id ?? null;
}

/** Returns the ids of the instructions raised from a patrol or a standby, oldest first. */
export function listRaisedInstructionIds(database: LocalDatabase, recordId: string): string[] {
  const { id, sourceRecordId, serialNo } = recordSummaryTable;
  const serverCopies = database
    .select({ id })
    .from(recordSummaryTable)
    .where(eq(sourceRecordId, recordId))
    .orderBy(asc(serialNo))
    .all();
  const queuedInstructions = listQueuedRecords(database, 'instruction').filter(
    instruction => instruction.sourceRecordId === recordId,
  );
  return [...serverCopies, ...queuedInstructions].map(instruction => instruction.id);
}

/** Whether the briefing or source was refused or discarded, so that the server lacks it. */
export function hasDanglingLink(database: LocalDatabase, { extra }: RecordContent): boolean {
  const sourceRecordId = 'sourceRecordId' in extra ? extra.sourceRecordId : null;
  const recordId = 'briefingRecordId' in extra ? extra.briefingRecordId : sourceRecordId;
  if (recordId === null || findRecordSummary(database, recordId)) return false;
  return findLinkedRecord(database, recordId)?.outboxState !== 'pending';
}
