import { t } from 'i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type { QualityRecord, RecordContent } from '../../../shared/domain/models';
import { formatFullDateTime } from '../../../shared/i18n/dateFormats';
import { formatAllLimits } from '../../measurements';
import { type DetailRow, getActionLabel, getDetailRows } from '../../records';

function listItemLines(row: DetailRow): string[] {
  switch (row.kind) {
    case 'checklist':
      return row.items.map(item =>
        joinParts(item.label, t(`records.results.${item.result}`), item.note),
      );
    case 'measurements':
      return row.items.map(item =>
        joinParts(item.name, formatAllLimits(item), item.readings.join(', ')),
      );
    case 'testItems':
      return row.items.map(item =>
        joinParts(
          item.name,
          `${item.designValue} ± ${item.tolerance}`,
          `${item.measured} ${item.unit}`.trim(),
        ),
      );
    case 'parameters':
      return row.items.map(item => joinParts(item.name, item.value));
    case 'problems':
      return row.items.map(item => joinParts(item.problem, item.treatment));
    case 'attendees':
      return row.items.map(item => item.name);
    default:
      return [];
  }
}

/** Returns a record as labeled plain text, with its results and readings, for copying. */
export function getRecordText(content: RecordContent, workItemPath: string[] = []): string {
  return getDetailRows(content, workItemPath)
    .flatMap(row => {
      if (row.kind === 'link') return [];
      if ('text' in row) return [t('sync.labeledText', { label: row.label, text: row.text })];
      return [row.label, ...listItemLines(row).map(line => `• ${line}`)];
    })
    .join('\n');
}

export function getTimelineText({ type, actions }: QualityRecord): string {
  return actions
    .map(({ action, actorName, at, comment }) =>
      joinParts(getActionLabel(type, action), actorName, formatFullDateTime(at), comment),
    )
    .join('\n');
}
