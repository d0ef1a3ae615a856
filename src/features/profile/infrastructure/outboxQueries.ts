import { eq } from 'drizzle-orm';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { type OutboxItem, projectTable } from '../../../shared/infrastructure/database/schema';
import { getOperationText } from '../../../shared/infrastructure/outbox/getOperationText';
import type { OutboxState } from '../../../shared/infrastructure/outbox/operations';
import {
  findOutboxItem,
  listOutboxHeaders,
} from '../../../shared/infrastructure/outbox/outboxStore';
import { findProject } from '../../projects';
import { getWorkItemPaths } from '../../work-items';
import { getRecordText } from '../domain/recordText';

export interface OutboxPage {
  items: OutboxItem[];
  totalCount: number;
  failedCount: number;
  /** The noun for the count: `changes` when anything other than a record is among the items. */
  noun: 'records' | 'changes';
}

export interface OutboxItemDetails {
  item: OutboxItem;
  /** Null once the project is no longer the user's. */
  project: RoadProject | null;
  text: string;
}

/** Parses the payloads of the oldest `limit` items only. */
export function getOutboxPage(
  database: LocalDatabase,
  states: OutboxState[],
  limit: number,
): OutboxPage {
  const headers = listOutboxHeaders(database, { states });
  return {
    items: headers.slice(0, limit).flatMap(({ id }) => findOutboxItem(database, id) ?? []),
    totalCount: headers.length,
    failedCount: headers.filter(header => header.state === 'failed').length,
    noun: headers.every(header => header.entity === 'record') ? 'records' : 'changes',
  };
}

/** Also names a project that is no longer the user's. */
export function getProjectName(database: LocalDatabase, projectId: string): string {
  const project =
    findProject(database, projectId) ??
    database.select().from(projectTable).where(eq(projectTable.id, projectId)).get();
  return project?.name ?? '';
}

function getItemText(database: LocalDatabase, { payload }: OutboxItem): string {
  if (payload.kind !== 'submit' || payload.formValues) return getOperationText(payload);
  const { content, comment } = payload;
  const workItemPath = getWorkItemPaths(database, [content.workItemId]).get(content.workItemId);
  return `${getRecordText(content, workItemPath)}\n\n${comment}`.trim();
}

export function findOutboxItemDetails(
  database: LocalDatabase,
  itemId: string,
): OutboxItemDetails | null {
  const item = findOutboxItem(database, itemId);
  return (
    item && {
      item,
      project: findProject(database, item.projectId),
      text: getItemText(database, item),
    }
  );
}
