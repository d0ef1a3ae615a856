import { t } from 'i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type { RoadProject, WorkItem } from '../../../shared/domain/models';
import { getCompactAlignment } from '../../../shared/domain/stakes';
import { formatFullDate } from '../../../shared/i18n/dateFormats';
import { formatWorkItemPath, formatWorkItemStakes } from '../../work-items';
import type { Cell, DocumentContent, DocumentIndex } from './documentModel';
import { createRecordForm, describeOverride, type PrintableRecord } from './recordForm';
import { createCell, createMonoCell } from './tables';

interface SummarySource {
  project: RoadProject;
  workItem: WorkItem;
  workItemPath: string[];
  records: PrintableRecord[];
  volumeNumber: number;
  volumeCount: number;
  warning?: string;
}

function createTitleCell(printable: PrintableRecord): Cell {
  const cell = createCell(printable.content.title);
  const overrideText = describeOverride(printable);
  if (overrideText) cell.spans.push({ text: `\n${overrideText}`, font: 'strong', tone: 'warning' });
  return cell;
}

function createIndexRow(printable: PrintableRecord): Cell[] {
  const { alignment, content, record } = printable;
  return [
    createMonoCell(record?.serialNo ?? ''),
    createCell(t(`records.types.${content.type}.name`)),
    createTitleCell(printable),
    createMonoCell(getCompactAlignment(alignment) + content.stakeFrom),
    createCell(formatFullDate(content.occurredAt)),
  ];
}

function createIndex(
  approvedRecords: PrintableRecord[],
  instructions: PrintableRecord[],
): DocumentIndex {
  return {
    columns: [
      { heading: t('documents.columns.serialNo'), width: 11 },
      { heading: t('documents.columns.type'), width: 21 },
      { heading: t('records.fields.title'), width: 30 },
      { heading: t('records.fields.stakes'), width: 14 },
      { heading: t('documents.columns.date'), width: 16 },
    ],
    sections: [
      { title: t('documents.summary.approvedRecords'), rows: approvedRecords.map(createIndexRow) },
      { title: t('documents.summary.appendixTitle'), rows: instructions.map(createIndexRow) },
    ],
  };
}

/** Returns the dates of the earliest and the latest record. */
function formatPeriod(records: PrintableRecord[]): string {
  const timesMs = records.map(({ content }) => Date.parse(content.occurredAt));
  const dates = [Math.min(...timesMs), Math.max(...timesMs)].map(timeMs => formatFullDate(timeMs));
  return [...new Set(dates)].join(' – ');
}

export function createSummaryDocument(source: SummarySource): DocumentContent {
  const { project, workItem, records, volumeNumber, volumeCount } = source;
  const approvedRecords = records.filter(({ content }) => content.type !== 'instruction');
  const instructions = records.filter(({ content }) => content.type === 'instruction');
  const volume = volumeCount > 1 ? t('documents.volumeOf', { volumeNumber, volumeCount }) : '';
  return {
    title: t('documents.summary.title'),
    // The volume comes first, because the end of a long file name is truncated.
    name: joinParts(volume, workItem.name),
    project,
    cover: {
      subject: workItem.name,
      warning: source.warning,
      facts: [
        { label: t('records.fields.workItem'), text: formatWorkItemPath(source.workItemPath) },
        { label: t('documents.facts.workItemCode'), text: workItem.code, font: 'mono' },
        { label: t('records.fields.stakes'), text: formatWorkItemStakes(workItem), font: 'mono' },
        { label: t('documents.summary.period'), text: formatPeriod(records) },
        { label: t('documents.volume'), text: volume },
        { label: t('documents.summary.approvedRecords'), text: String(approvedRecords.length) },
        { label: t('documents.summary.closedInstructions'), text: String(instructions.length) },
      ],
      index: createIndex(approvedRecords, instructions),
    },
    forms: [
      ...approvedRecords.map(record => createRecordForm(project, record)),
      ...instructions.map(record => ({
        ...createRecordForm(project, record),
        partName: t('documents.summary.appendix'),
      })),
    ],
  };
}
