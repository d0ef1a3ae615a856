import dayjs from 'dayjs';
import { and, eq, gte, inArray, lt } from 'drizzle-orm';

import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type OutboxItem,
  recordActionTable,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import { findRecordSummary } from '../../records';
import { getDayRange, type TimeRange } from '../domain/logDates';
import {
  DECISION_ACTIONS,
  isDuringDay,
  type LogDay,
  type LogEvent,
  LOGGED_TYPES,
} from '../domain/logEvents';

/** Bounds the index range that is searched for a standby which began on an earlier day. */
const MAX_STANDBY_DAY_COUNT = 31;

const RECORD_COLUMNS = {
  recordId: recordSummaryTable.id,
  type: recordSummaryTable.type,
  title: recordSummaryTable.title,
  serialNo: recordSummaryTable.serialNo,
};

function selectDayEvents(events: LogEvent[], range: TimeRange): LogEvent[] {
  return events
    .filter(event => isDuringDay(event, range))
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

function getQueuedRecord({ entityId, payload, state }: OutboxItem): LogEvent | null {
  if (payload.kind !== 'submit' || !LOGGED_TYPES.includes(payload.content.type)) return null;
  const { content } = payload;
  return {
    recordId: entityId,
    type: content.type,
    title: content.title,
    serialNo: null,
    startAt: content.type === 'standby' ? content.extra.startAt : content.occurredAt,
    endAt: content.type === 'standby' ? content.extra.endAt : content.occurredAt,
    outboxState: state,
  };
}

function getQueuedDecision(database: LocalDatabase, item: OutboxItem): LogEvent | null {
  const { entityId, payload, createdAt, state } = item;
  if (payload.kind !== 'action' || !DECISION_ACTIONS.includes(payload.action)) return null;
  const record = findRecordSummary(database, entityId);
  // A later version either holds this decision already or will cause it to be refused.
  if (record?.version !== payload.version) return null;
  return {
    recordId: entityId,
    type: record.type,
    title: record.title,
    serialNo: record.serialNo,
    startAt: createdAt,
    endAt: createdAt,
    action: payload.action,
    outboxState: state,
  };
}

/** Returns the project's standby, patrol and instruction records of the day, with queued ones. */
export function listDayRecords(database: LocalDatabase, day: LogDay): LogEvent[] {
  const range = getDayRange(day.date, day.utcOffsetMinutes);
  const { endedAt, occurredAt, projectId, type } = recordSummaryTable;
  const storedRecords = database
    .select({ ...RECORD_COLUMNS, startAt: occurredAt, endAt: endedAt })
    .from(recordSummaryTable)
    .where(
      and(
        eq(projectId, day.projectId),
        inArray(type, LOGGED_TYPES),
        gte(occurredAt, dayjs(range.startAt).subtract(MAX_STANDBY_DAY_COUNT, 'day').toISOString()),
        lt(occurredAt, range.endAt),
        gte(endedAt, range.startAt),
      ),
    )
    .all();
  const queuedRecords = listOutboxItems(database, {
    projectId: day.projectId,
    entity: 'record',
    states: ['pending', 'failed'],
  })
    .filter(item => !storedRecords.some(record => record.recordId === item.entityId))
    .flatMap(item => getQueuedRecord(item) ?? []);
  return selectDayEvents([...storedRecords, ...queuedRecords], range);
}

/** Returns the decisions of `authorId` that the server has confirmed. */
export function listDayDecisions(
  database: LocalDatabase,
  day: LogDay,
  authorId: string,
): LogEvent[] {
  const { startAt, endAt } = getDayRange(day.date, day.utcOffsetMinutes);
  const { action, actorId, at, projectId, recordId } = recordActionTable;
  return database
    .select({ ...RECORD_COLUMNS, action, startAt: at })
    .from(recordActionTable)
    .innerJoin(recordSummaryTable, eq(recordSummaryTable.id, recordId))
    .where(
      and(
        eq(projectId, day.projectId),
        eq(actorId, authorId),
        gte(at, startAt),
        lt(at, endAt),
        inArray(action, DECISION_ACTIONS),
      ),
    )
    .orderBy(at)
    .all()
    .map(decision => ({ ...decision, endAt: decision.startAt }));
}

/** Returns the signed-in user's decisions that are waiting to upload. */
export function listQueuedDecisions(database: LocalDatabase, day: LogDay): LogEvent[] {
  const decisions = listOutboxItems(database, {
    projectId: day.projectId,
    entity: 'record',
    states: ['pending'],
  }).flatMap(item => getQueuedDecision(database, item) ?? []);
  return selectDayEvents(decisions, getDayRange(day.date, day.utcOffsetMinutes));
}
