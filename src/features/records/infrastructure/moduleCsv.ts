import dayjs from 'dayjs';
import { t } from 'i18next';

import { formatCsv } from '../../../shared/domain/csv';
import { formatStake } from '../../../shared/domain/stakes';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { RecordSummary } from '../../../shared/infrastructure/database/schema';
import { findMemberByUserId } from '../../members';
import { formatWorkItemPath, getWorkItemPaths } from '../../work-items';
import { getStatusLabel } from '../domain/recordLabels';
import { listModuleSummaries, type ModuleQuery } from './recordListQueries';

type Column = [heading: string, getCell: (record: RecordSummary) => string | number];

/** In the phone's time zone, in a form that spreadsheets of every locale read as a time. */
function formatTimeCell(timestamp: string | null): string {
  return timestamp === null ? '' : dayjs(timestamp).format('YYYY-MM-DD HH:mm');
}

/** Returns the register of the matching server records. Drafts are not evidence and are left out. */
export function createModuleCsv(database: LocalDatabase, query: ModuleQuery): string {
  const records = listModuleSummaries(database, query);
  const paths = getWorkItemPaths(
    database,
    records.map(record => record.workItemId),
  );
  const authorIds = [...new Set(records.map(record => record.createdBy))];
  const authors = new Map(
    authorIds.map(id => [id, findMemberByUserId(database, query.projectId, id)]),
  );

  const typeColumns: Column[] = [
    [t('records.fields.workProcess'), record => record.processName],
    [t('records.fields.team'), record => record.teamName],
    [t('inspections.requestedFor'), record => formatTimeCell(record.requestedFor)],
    [
      t('supervision.endAt'),
      record => formatTimeCell(record.type === 'standby' ? record.endedAt : null),
    ],
    [t('supervision.dueAt'), record => formatTimeCell(record.dueAt)],
  ];
  const columns: Column[] = [
    [t('records.list.csv.serialNo'), record => record.serialNo ?? ''],
    [t('records.fields.title'), record => record.title],
    [t('records.list.filters.status'), record => getStatusLabel(record.type, record.status)],
    [
      t('records.fields.workItem'),
      record => formatWorkItemPath(paths.get(record.workItemId) ?? []),
    ],
    [t('records.fields.stakeFrom'), record => formatStake(record.fromMeters, record.alignment)],
    [t('records.fields.stakeTo'), record => formatStake(record.toMeters, record.alignment)],
    [t('records.fields.occurredAt'), record => formatTimeCell(record.occurredAt)],
    ...typeColumns.filter(([, getCell]) => records.some(record => getCell(record) !== '')),
    [t('records.list.csv.author'), record => authors.get(record.createdBy)?.displayName ?? ''],
    [t('records.list.csv.fileCount'), record => record.attachmentCount],
  ];
  return formatCsv([
    columns.map(([heading]) => heading),
    ...records.map(record => columns.map(([, getCell]) => getCell(record))),
  ]);
}
