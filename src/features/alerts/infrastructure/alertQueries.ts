import { and, asc, eq, isNotNull, notInArray } from 'drizzle-orm';
import { t } from 'i18next';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type OutboxItem,
  outboxTable,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import { listProjects } from '../../projects';

/** The retry schedule reaches its longest delay after this many attempts. */
const MIN_FAILED_ATTEMPT_COUNT = 4;
const UPLOAD_REMINDER_DELAY_MS = 3_600_000;

export interface PlannedAlert {
  /** Identifies the event, so that it is reported once. */
  key: string;
  title: string;
  body: string;
  /** In server time. */
  dueAtMs: number;
  /** When the alert is first planned after `dueAtMs`, it counts as reported without being shown. */
  shouldSkipWhenLate?: boolean;
  /** The parameters of the screen that a press opens. */
  params: { projectId: string; recordId: string } | { itemId: string };
}

type FailedUpload = Pick<OutboxItem, 'id' | 'title' | 'createdAt'>;

function listOverdueAlerts(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
): PlannedAlert[] {
  if (project.archived || project.role === 'admin') return [];
  const { createdBy, dueAt, id, projectId, returnCount, serialNo, status, title, type } =
    recordSummaryTable;
  const queuedIds = database
    .select({ id: outboxTable.entityId })
    .from(outboxTable)
    .where(eq(outboxTable.state, 'pending'));
  return database
    .select({ id, dueAt, returnCount, serialNo, title })
    .from(recordSummaryTable)
    .where(
      and(
        eq(projectId, project.id),
        eq(status, 'issued'),
        eq(type, 'instruction'),
        notInArray(id, queuedIds),
        project.role === 'supervisor' ? eq(createdBy, userId) : undefined,
      ),
    )
    .all()
    .flatMap(record =>
      record.dueAt === null
        ? []
        : {
            // An instruction that is sent back becomes overdue anew.
            key: `overdue:${record.id}:${record.returnCount}`,
            title: t('alerts.overdue.title', { serialNo: record.serialNo }),
            body: t('alerts.overdue.body', { title: record.title, projectName: project.name }),
            dueAtMs: Date.parse(record.dueAt),
            params: { projectId: project.id, recordId: record.id },
          },
    );
}

function createUploadAlert(
  reason: 'failing' | 'refused' | 'offline',
  { id, title, createdAt }: FailedUpload,
  delayMs: number,
): PlannedAlert {
  return {
    key: `${reason}:${id}`,
    title: t(`alerts.${reason}.title`),
    body: t(`alerts.${reason}.body`, { title }),
    dueAtMs: Date.parse(createdAt) + delayMs,
    params: { itemId: id },
  };
}

/** An outage affects every queued item alike, so only the oldest one stands for it. */
function listUploadAlerts(database: LocalDatabase): PlannedAlert[] {
  const { attempts, createdAt, entity, id, lastError, sequence, state, title } = outboxTable;
  const items = database
    .select({ attempts, createdAt, entity, id, lastError, state, title })
    .from(outboxTable)
    .where(isNotNull(lastError))
    .orderBy(asc(sequence))
    .all();
  const pendingItems = items.filter(item => item.state === 'pending');
  const offlineItem = pendingItems.find(item => item.lastError?.code === 'network');
  const failingItems = pendingItems.filter(
    item => item.lastError?.code !== 'network' && item.attempts >= MIN_FAILED_ATTEMPT_COUNT,
  );
  // A set-up form shows its own refusal on the field.
  const alerts = items
    .filter(item => item.state === 'failed' || item.state === 'conflict')
    .filter(item => ['record', 'logEntry', 'drawing'].includes(item.entity))
    .map(item => createUploadAlert('refused', item, UPLOAD_REMINDER_DELAY_MS));

  failingItems.forEach((item, index) => {
    alerts.push({ ...createUploadAlert('failing', item, 0), shouldSkipWhenLate: index > 0 });
  });
  if (offlineItem) {
    // It asks the user to open the app, which is open whenever alerts are planned.
    alerts.push({
      ...createUploadAlert('offline', offlineItem, UPLOAD_REMINDER_DELAY_MS),
      shouldSkipWhenLate: true,
    });
  }
  return alerts;
}

/** Returns the alerts that the user's data calls for, earliest first. */
export function listPlannedAlerts(database: LocalDatabase, userId: string): PlannedAlert[] {
  return [
    ...listProjects(database).flatMap(project => listOverdueAlerts(database, project, userId)),
    ...listUploadAlerts(database),
  ].sort((first, second) => first.dueAtMs - second.dueAtMs);
}
