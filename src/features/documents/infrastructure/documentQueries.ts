import { and, inArray } from 'drizzle-orm';
import { t } from 'i18next';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordSummaryTable } from '../../../shared/infrastructure/database/schema';
import { getRecordLocation } from '../../approvals';
import { getDownloadFraction } from '../../projects';
import { findRecordSummary, getRecordState, RECORD_TYPES } from '../../records';
import { listDayDecisions, listDayRecords, listMonthEntries } from '../../supervision-log';
import { findWorkItem, getWorkItemPaths, selectSubtreeIds } from '../../work-items';
import type { DocumentContent } from '../domain/documentModel';
import { createLogDocument } from '../domain/logDocument';
import { ACCEPTED_STATUSES, createRecordForm, type PrintableRecord } from '../domain/recordForm';
import { createSummaryDocument } from '../domain/summaryDocument';
import { splitIntoVolumes } from '../domain/volumes';

export type DocumentSubject = { workItemId: string } | { recordId: string } | { logMonth: string };

export interface DocumentVolume {
  content: DocumentContent;
  volumeCount: number;
}

function findPrintableRecord(database: LocalDatabase, recordId: string): PrintableRecord | null {
  const { record, content, files, outboxItem } = getRecordState(database, recordId);
  if (!content) return null;
  const describeLink = (linkedId: string): string => {
    const linked = findRecordSummary(database, linkedId);
    return linked ? `${linked.serialNo} ${linked.title}` : '';
  };

  return {
    ...getRecordLocation(database, content, record),
    content,
    files,
    record,
    describeLink,
    outboxState: content === record ? null : (outboxItem?.state ?? null),
  };
}

function getHistoryWarning(database: LocalDatabase, project: RoadProject): string | undefined {
  return getDownloadFraction(database, project) === null
    ? undefined
    : t('documents.warnings.incomplete');
}

/** Returns the ids of the subtree's accepted records by type and time, with instructions last. */
export function listSummaryVolumes(
  database: LocalDatabase,
  projectId: string,
  workItemId: string,
): string[][] {
  const { attachmentCount, id, occurredAt, serialNo, status, type } = recordSummaryTable;
  const records = database
    .select({ id, type, attachmentCount })
    .from(recordSummaryTable)
    .where(
      and(
        inArray(recordSummaryTable.workItemId, selectSubtreeIds(projectId, workItemId)),
        inArray(status, ACCEPTED_STATUSES),
      ),
    )
    .orderBy(occurredAt, serialNo)
    .all();
  const orderedRecords = [
    ...RECORD_TYPES.filter(name => name !== 'instruction'),
    'instruction',
  ].flatMap(name => records.filter(record => record.type === name));
  return splitIntoVolumes(orderedRecords).map(volume => volume.map(record => record.id));
}

function findSummary(
  database: LocalDatabase,
  project: RoadProject,
  workItemId: string,
  volumeNumber: number,
): DocumentVolume | null {
  const workItem = findWorkItem(database, workItemId);
  const volumes = listSummaryVolumes(database, project.id, workItemId);
  const recordIds = volumes[volumeNumber - 1];
  if (!workItem || !recordIds) return null;
  const content = createSummaryDocument({
    project,
    workItem,
    workItemPath: getWorkItemPaths(database, [workItemId]).get(workItemId) ?? [],
    records: recordIds.flatMap(recordId => findPrintableRecord(database, recordId) ?? []),
    volumeNumber,
    volumeCount: volumes.length,
    warning: getHistoryWarning(database, project),
  });
  return { content, volumeCount: volumes.length };
}

function findRecordContent(
  database: LocalDatabase,
  project: RoadProject,
  recordId: string,
): DocumentContent | null {
  const printable = findPrintableRecord(database, recordId);
  if (!printable) return null;
  const form = createRecordForm(project, printable);
  const name = `${printable.record?.serialNo ?? ''} ${printable.content.title}`.trim();
  return { title: form.title, name, project, forms: [form] };
}

function findLogContent(
  database: LocalDatabase,
  project: RoadProject,
  month: string,
): DocumentContent | null {
  const entries = listMonthEntries(database, project.id, month).map(entry => ({
    ...entry,
    records: listDayRecords(database, entry),
    decisions: listDayDecisions(database, entry, entry.authorId),
  }));
  if (entries.length === 0) return null;
  return createLogDocument({
    project,
    month,
    entries,
    warning: getHistoryWarning(database, project),
  });
}

/** Returns null when the phone has nothing to print. Only a summary can have several volumes. */
export function findDocumentVolume(
  database: LocalDatabase,
  project: RoadProject,
  subject: DocumentSubject,
  volumeNumber = 1,
): DocumentVolume | null {
  if ('workItemId' in subject)
    return findSummary(database, project, subject.workItemId, volumeNumber);
  const content =
    'recordId' in subject
      ? findRecordContent(database, project, subject.recordId)
      : findLogContent(database, project, subject.logMonth);
  return content && { content, volumeCount: 1 };
}
