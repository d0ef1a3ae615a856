import type { ActionName, RecordType } from '../../../shared/domain/models';
import type { OutboxState } from '../../../shared/infrastructure/outbox/operations';
import { formatLogTime, type TimeRange } from './logDates';

export const LOGGED_TYPES: RecordType[] = ['standby', 'patrol', 'instruction'];
export const DECISION_ACTIONS: ActionName[] = ['approve', 'return', 'reject', 'close'];

/** A date as one supervisor's time zone delimits it. */
export interface LogDay {
  projectId: string;
  date: string;
  utcOffsetMinutes: number;
}

/** A supervision record, or a decision when it has an `action`. Only a standby has a duration. */
export interface LogEvent extends TimeRange {
  recordId: string;
  type: RecordType;
  title: string;
  serialNo: string | null;
  action?: ActionName;
  outboxState?: OutboxState;
}

/** A standby that ends exactly at midnight is not part of the next day. */
export function isDuringDay(event: TimeRange, day: TimeRange): boolean {
  return event.startAt < day.endAt && (event.startAt >= day.startAt || event.endAt > day.startAt);
}

/** `14:00` or `07:30 – 11:10` */
export function formatEventTime({ startAt, endAt }: LogEvent, day: LogDay): string {
  return [...new Set([startAt, endAt])]
    .map(timestamp => formatLogTime(timestamp, day.date, day.utcOffsetMinutes))
    .join(' – ');
}
