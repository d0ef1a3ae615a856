import { t } from 'i18next';

import type {
  ApiSchemas,
  Checkpoint,
  Measurement,
  RecordContent,
} from '../../../shared/domain/models';
import { getProcessName, getTeamName } from '../../../shared/domain/recordFields';
import { formatStakeRange } from '../../../shared/domain/stakes';
import { formatFullDateTime } from '../../../shared/i18n/dateFormats';
import { formatWorkItemPath } from '../../work-items';
import type { Attendee } from './signatures';
import type { TestItem } from './testItems';

export type MethodParameter = ApiSchemas['FirstPieceExtra']['parameters'][number];
export type TreatedProblem = ApiSchemas['FirstPieceExtra']['problems'][number];

/** One translated part of a record. `key` is unique in a record and equal across its submissions. */
export type DetailRow = { key: string; label: string } & (
  | { kind: 'fact'; text: string; isMonospaced?: boolean }
  | { kind: 'text'; text: string }
  | { kind: 'link'; recordId: string }
  | { kind: 'checklist'; items: Checkpoint[] }
  | { kind: 'measurements'; items: Measurement[] }
  | { kind: 'parameters'; items: MethodParameter[] }
  | { kind: 'problems'; items: TreatedProblem[] }
  | { kind: 'testItems'; items: TestItem[] }
  | { kind: 'attendees'; items: Attendee[] }
);

export function hasRowContent(row: DetailRow): boolean {
  if (row.kind === 'link') return row.recordId !== '';
  return 'items' in row ? row.items.length > 0 : row.text.trim() !== '';
}

export function createFactRow(key: string, label: string, text: string): DetailRow {
  return { kind: 'fact', key, label, text };
}

export function createTimeRow(key: string, label: string, timestamp: string | null): DetailRow {
  return createFactRow(key, label, timestamp ? formatFullDateTime(timestamp) : '');
}

export function createTextRow(key: string, label: string, text: string): DetailRow {
  return { kind: 'text', key, label, text };
}

export function createLinkRow(key: string, label: string, recordId: string | null): DetailRow {
  return { kind: 'link', key, label, recordId: recordId ?? '' };
}

export function createSampleRow({ sampleRecordId }: { sampleRecordId: string | null }): DetailRow {
  return createLinkRow('sample', t('firstPiece.sample'), sampleRecordId);
}

/** Five decimals are about one meter. Returns empty text without a position. */
export function formatCoordinates({ lat, lng }: Pick<RecordContent, 'lat' | 'lng'>): string {
  return lat === null || lng === null ? '' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** The facts with which every record opens. */
export function getOpeningRows(content: RecordContent, workItemPath: string[]): DetailRow[] {
  // A standby's time is its start, which has its own row.
  const occurredAt = content.type === 'standby' ? null : content.occurredAt;
  return [
    createFactRow('title', t('records.fields.title'), content.title),
    createFactRow('workItem', t('records.fields.workItem'), formatWorkItemPath(workItemPath)),
    {
      kind: 'fact',
      key: 'stakes',
      label: t('records.fields.stakes'),
      text: formatStakeRange(content),
      isMonospaced: true,
    },
    createTimeRow('occurredAt', t('records.fields.occurredAt'), occurredAt),
    createFactRow('workProcess', t('records.fields.workProcess'), getProcessName(content)),
    createFactRow('teamName', t('records.fields.team'), getTeamName(content)),
    {
      kind: 'fact',
      key: 'location',
      label: t('records.fields.location'),
      text: formatCoordinates(content),
      isMonospaced: true,
    },
  ];
}

/** The description, checklist and readings, which each type places among its own rows. */
export function getObservationRows({
  description,
  checkpoints,
  extra,
}: RecordContent): DetailRow[] {
  const measurements = 'measurements' in extra ? extra.measurements : [];
  return [
    createTextRow('description', t('records.fields.description'), description),
    {
      kind: 'checklist',
      key: 'checklist',
      label: t('records.sections.checklist'),
      items: checkpoints,
    },
    {
      kind: 'measurements',
      key: 'measurements',
      label: t('records.sections.readings'),
      items: measurements,
    },
  ];
}
