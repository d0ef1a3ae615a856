import { t } from 'i18next';

import type { RoadProject } from '../../../shared/domain/models';
import { formatFullDate, formatFullDateTime } from '../../../shared/i18n/dateFormats';
import { getActionLabel } from '../../records';
import {
  formatConditions,
  formatEventTime,
  formatLogDay,
  formatLogMonth,
  type LocalLogEntry,
  LOG_TEXT_KEYS,
  type LogEvent,
} from '../../supervision-log';
import type { DocumentContent, Form, TableBlock } from './documentModel';
import { formatUtcOffset } from './formatUtcOffset';
import {
  createCell,
  createFactTable,
  createMonoCell,
  createNumberedTable,
  createTextTable,
  listProjectFacts,
} from './tables';

interface PrintableLogEntry extends LocalLogEntry {
  records: LogEvent[];
  decisions: LogEvent[];
}

interface LogSource {
  project: RoadProject;
  month: string;
  entries: PrintableLogEntry[];
  warning?: string;
}

function createEventTable(entry: PrintableLogEntry, key: 'records' | 'decisions'): TableBlock {
  return createNumberedTable(
    t(`documents.log.${key}`),
    [
      { heading: t('documents.columns.serialNo'), width: 13 },
      { heading: t(`documents.columns.${key === 'records' ? 'type' : 'action'}`), width: 18 },
      { heading: t('records.fields.title'), width: 41 },
      {
        heading: `${t('documents.columns.time')} (${formatUtcOffset(entry.utcOffsetMinutes)})`,
        width: 22,
      },
    ],
    entry[key].map(event => [
      event.outboxState
        ? createCell(t(`sync.states.${event.outboxState}`), { tone: 'warning' })
        : createMonoCell(event.serialNo ?? ''),
      createCell(
        event.action
          ? getActionLabel(event.type, event.action)
          : t(`records.types.${event.type}.name`),
      ),
      createCell(event.title),
      createCell(formatEventTime(event, entry)),
    ]),
  );
}

function createLogForm(project: RoadProject, entry: PrintableLogEntry): Form {
  return {
    title: t('log.title'),
    reference: formatFullDate(entry.date),
    warning:
      entry.outboxState &&
      t('documents.warnings.notFinal', { status: t(`sync.states.${entry.outboxState}`) }),
    blocks: [
      createFactTable([
        ...listProjectFacts(project),
        { label: t('documents.columns.date'), text: formatLogDay(entry.date), font: 'strong' },
        { label: t('documents.log.author'), text: entry.authorName, font: 'strong' },
        { label: t('log.fields.weather'), text: formatConditions(entry) },
        { label: t('documents.log.updatedAt'), text: formatFullDateTime(entry.updatedAt) },
      ]),
      ...LOG_TEXT_KEYS.map(key =>
        createTextTable(
          t(`log.fields.${key}`),
          entry[key]
            ? { text: entry[key] }
            : { text: t('documents.log.nothingRecorded'), tone: 'muted' },
        ),
      ),
      createEventTable(entry, 'records'),
      createEventTable(entry, 'decisions'),
    ],
  };
}

export function createLogDocument({
  project,
  month,
  entries,
  warning,
}: LogSource): DocumentContent {
  const monthName = formatLogMonth(month);
  const authorNames = [...new Set(entries.map(entry => entry.authorName))];
  const rows = entries.map(entry =>
    [formatLogDay(entry.date), entry.authorName, formatConditions(entry)].map(text =>
      createCell(text),
    ),
  );
  return {
    title: t('log.title'),
    name: monthName,
    project,
    cover: {
      subject: monthName,
      warning,
      facts: [
        { label: t('documents.log.author'), text: authorNames.join('\n') },
        { label: t('documents.log.entryCount'), text: String(entries.length) },
      ],
      index: {
        columns: [
          { heading: t('documents.columns.date'), width: 32 },
          { heading: t('documents.log.author'), width: 30 },
          { heading: t('log.fields.weather'), width: 30 },
        ],
        sections: [{ title: monthName, rows }],
      },
    },
    forms: entries.map(entry => createLogForm(project, entry)),
  };
}
