import { t } from 'i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type {
  ApprovalAction,
  AttachedFile,
  QualityRecord,
  RecordContent,
  RecordStatus,
  RecordType,
  RoadProject,
} from '../../../shared/domain/models';
import { formatStakeRange } from '../../../shared/domain/stakes';
import { formatFullDateTime } from '../../../shared/i18n/dateFormats';
import type { OutboxState } from '../../../shared/infrastructure/outbox/operations';
import { getActionFiles, listPhotos } from '../../approvals';
import { formatAddedTime } from '../../attachments';
import {
  type DetailRow,
  getActionLabel,
  getDetailRows,
  getStatusLabel,
  isSavedAsFinal,
} from '../../records';
import type { Block, Cell, Fact, Form, PhotoBlock, Span, TableBlock } from './documentModel';
import { createRowTable } from './rowTables';
import {
  createCell,
  createFactTable,
  createMonoCell,
  createNumberedTable,
  listProjectFacts,
} from './tables';

export const ACCEPTED_STATUSES: RecordStatus[] = ['approved', 'closed'];

export interface PrintableRecord {
  content: RecordContent;
  workItemPath: string[];
  alignment: string;
  files: AttachedFile[];
  /** Null for a record that the server does not have yet. */
  record: QualityRecord | null;
  /** Set when `content` is a submission that the server has not accepted. */
  outboxState: OutboxState | null;
  /** Returns the serial number and title of a linked record. */
  describeLink: (recordId: string) => string;
}

function isAccepted({ record, outboxState }: PrintableRecord): boolean {
  return record !== null && outboxState === null && ACCEPTED_STATUSES.includes(record.status);
}

/** Returns empty text unless the record was approved despite a failed item. */
export function describeOverride({ record }: PrintableRecord): string {
  return record?.actions.some(action => action.isOverride) ? t('approvals.timeline.override') : '';
}

function describeStatus({ content, record, outboxState }: PrintableRecord): string {
  return outboxState
    ? t(`sync.states.${outboxState}`)
    : getStatusLabel(content.type, record?.status ?? 'draft');
}

function getWarning(printable: PrintableRecord): string {
  const { type } = printable.content;
  const status = describeStatus(printable);
  if (type === 'instruction') return t('documents.warnings.notClosed', { status });
  return t(`documents.warnings.${isSavedAsFinal(type) ? 'notFinal' : 'notApproved'}`, { status });
}

function getRowFact(
  row: DetailRow,
  { alignment, content, describeLink }: PrintableRecord,
): Fact | null {
  const { key, label } = row;
  if (row.kind === 'link') return { label, text: describeLink(row.recordId), isWide: true };
  if (row.kind !== 'fact') return null;
  if (key === 'title') return { label, text: row.text, font: 'strong' };
  return {
    label,
    text: key === 'stakes' ? formatStakeRange(content, alignment) : row.text,
    font: row.isMonospaced ? 'mono' : 'regular',
    isWide: key === 'workItem',
  };
}

function getStatusFact(printable: PrintableRecord): Fact {
  const overrideText = describeOverride(printable);
  const acceptedTone = overrideText ? 'warning' : 'pass';
  return {
    label: t('documents.facts.status'),
    text: joinParts(describeStatus(printable), overrideText),
    font: 'strong',
    tone: isAccepted(printable) ? acceptedTone : 'fail',
  };
}

function createHeadTable(
  project: RoadProject,
  printable: PrintableRecord,
  rows: DetailRow[],
): TableBlock {
  const rowFacts = rows.flatMap(row => getRowFact(row, printable) ?? []);
  // The status shares the row of the title, which is the first fact.
  return createFactTable([
    ...listProjectFacts(project),
    ...rowFacts.slice(0, 1),
    getStatusFact(printable),
    ...rowFacts.slice(1),
  ]);
}

/** The submission's photos, then those of each reply, numbered through the whole form. */
function listPhotoBlocks({ files, record }: PrintableRecord): PhotoBlock[] {
  const replyGroups = record?.actions
    .filter(({ action }) => action === 'reply')
    .map((reply, index) => ({
      title: t('documents.form.replyPhotos', { number: index + 1 }),
      files: getActionFiles(record, reply),
    }));
  const groups = [{ title: t('documents.form.photos'), files }, ...(replyGroups ?? [])];
  const allPhotos = listPhotos(groups.flatMap(group => group.files));
  return groups.map(group => ({
    kind: 'photos',
    title: group.title,
    photos: listPhotos(group.files).map(photo => ({
      id: photo.id,
      label: t('attachments.photoNumber', { number: allPhotos.indexOf(photo) + 1 }),
      caption: photo.caption,
      addedAtText: formatAddedTime(photo),
    })),
  }));
}

/** An attached PDF is not copied in. Its digest identifies the file. */
function createFileTable(files: AttachedFile[]): TableBlock {
  return createNumberedTable(
    t('documents.form.attachedFiles'),
    [
      { heading: t('documents.columns.fileName'), width: 59 },
      { heading: 'SHA-256', width: 35 },
    ],
    files
      .filter(file => file.kind === 'pdf')
      .map(file => [createCell(file.name), createMonoCell(file.sha256)]),
  );
}

function createActionCells(type: RecordType, action: ApprovalAction): Cell[] {
  const overrideSpan: Span = {
    text: `${t('approvals.timeline.override')}\n`,
    font: 'strong',
    tone: 'warning',
  };
  return [
    createCell(getActionLabel(type, action.action), { font: 'strong' }),
    {
      spans: [
        { text: action.actorName },
        { text: `\n${t(`common.roles.${action.actorRole}`)}`, tone: 'muted' },
      ],
    },
    createCell(formatFullDateTime(action.at)),
    { spans: [...(action.isOverride ? [overrideSpan] : []), { text: action.comment }] },
  ];
}

function createTimelineTable({ content, record }: PrintableRecord): TableBlock {
  return createNumberedTable(
    t('documents.form.timeline'),
    [
      { heading: t('documents.columns.action'), width: 18 },
      { heading: t('documents.columns.actor'), width: 18 },
      { heading: t('documents.columns.time'), width: 22 },
      { heading: t('documents.columns.comment'), width: 36 },
    ],
    (record?.actions ?? []).map(action => createActionCells(content.type, action)),
  );
}

export function createRecordForm(project: RoadProject, printable: PrintableRecord): Form {
  const { content, files, record, workItemPath } = printable;
  const rows = getDetailRows(content, workItemPath);
  const blocks: Block[] = [
    createHeadTable(project, printable, rows),
    ...rows.flatMap(row => createRowTable(row) ?? []),
    createFileTable(files),
    createTimelineTable(printable),
    ...listPhotoBlocks(printable),
  ];
  return {
    title: t(`documents.formTitles.${content.type}`),
    reference: record?.serialNo ?? t('documents.form.noSerialNo'),
    warning: isAccepted(printable) ? undefined : getWarning(printable),
    blocks,
  };
}
