import dayjs from 'dayjs';

import type { AttachedFile, RecordContent, RecordStatus } from '../../../shared/domain/models';
import { formatStake, type StakeRange } from '../../../shared/domain/stakes';
import type { RecordSummary } from '../../../shared/infrastructure/database/schema';
import type { OutboxState } from '../../../shared/infrastructure/outbox/operations';
import type { RecordFormValues } from './recordForm';

type SummaryKey =
  | 'id'
  | 'type'
  | 'status'
  | 'serialNo'
  | 'title'
  | 'teamName'
  | 'alignment'
  | 'occurredAt'
  | 'dueAt'
  | 'requestedFor'
  | 'coverPhotoId';

/** A card of a record list: a server record, a queued submission or a draft. */
export interface RecordListEntry extends Pick<RecordSummary, SummaryKey>, StakeRange {
  workItemId: string | null;
  workItemPath: string[];
  /** A standby's end. */
  endAt: string | null;
  outboxState?: OutboxState;
  /** Whether the card opens the editor. */
  hasDraft: boolean;
}

/** `YYYY-MM-DD` dates in the phone's time zone, both inclusive. */
export interface DateRange {
  fromDate: string | null;
  toDate: string | null;
}

export interface RecordFilter extends DateRange {
  searchText: string;
  status: RecordStatus | null;
  /** Also matches the records of its descendants. */
  workItemId: string | null;
  authorId: string | null;
}

export const EMPTY_FILTER: RecordFilter = {
  searchText: '',
  status: null,
  workItemId: null,
  fromDate: null,
  toDate: null,
  authorId: null,
};

export function formatIsoDate(day: dayjs.ConfigType): string {
  return dayjs(day).format('YYYY-MM-DD');
}

/** Returns the range's first and last timestamp, or null for an open end. */
export function getTimeBounds({
  fromDate,
  toDate,
}: DateRange): Record<'minTime' | 'maxTime', string | null> {
  return {
    minTime: fromDate && dayjs(fromDate).startOf('day').toISOString(),
    maxTime: toDate && dayjs(toDate).endOf('day').toISOString(),
  };
}

/** A title or serial number matches when it contains every word. */
export function getSearchWords(searchText: string): string[] {
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .filter(word => word !== '');
}

export function createServerEntry(summary: RecordSummary): RecordListEntry {
  return {
    ...summary,
    stakeFrom: formatStake(summary.fromMeters),
    stakeTo: formatStake(summary.toMeters),
    endAt: summary.type === 'standby' ? summary.endedAt : null,
    workItemPath: [],
    hasDraft: false,
  };
}

/** `summary` is the server copy that the draft or queued submission will replace, if there is one. */
export function createLocalEntry(
  id: string,
  content: RecordContent | RecordFormValues,
  files: AttachedFile[],
  summary: RecordSummary | null,
): RecordListEntry {
  const { type, title, workItemId, stakeFrom, stakeTo, occurredAt, dueAt, extra } = content;
  return {
    id,
    type,
    title,
    workItemId,
    teamName: 'teamName' in extra ? extra.teamName : '',
    alignment: '',
    stakeFrom,
    stakeTo,
    dueAt,
    status: summary?.status ?? 'draft',
    serialNo: summary?.serialNo ?? null,
    occurredAt: ('startAt' in extra && extra.startAt) || occurredAt,
    endAt: 'endAt' in extra ? extra.endAt : null,
    requestedFor: 'requestedFor' in extra ? extra.requestedFor : null,
    coverPhotoId: files.find(file => file.kind === 'photo')?.id ?? null,
    workItemPath: [],
    hasDraft: false,
  };
}
