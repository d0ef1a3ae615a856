import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas, Change } from '../../../domain/models';
import type { OutboxFailure, OutboxOperation, OutboxState } from '../../outbox/operations';

// What exists only on this phone. A change to the shape of a JSON column needs a migration.

export const draftTable = sqliteTable(
  'drafts',
  {
    kind: text().$type<'record' | 'action' | 'logEntry' | 'workProcess' | 'workTeam'>().notNull(),
    id: text().notNull(),
    projectId: text().notNull(),
    /** Form values exactly as typed. The feature that owns `kind` defines their shape. */
    values: text({ mode: 'json' }).notNull(),
    /** The version of the server copy that the draft started from, or null when it is new. */
    baseVersion: integer(),
    updatedAt: text().notNull(),
  },
  table => [primaryKey({ columns: [table.kind, table.id] })],
);

export const outboxTable = sqliteTable('outbox', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  /** Also the idempotency key. */
  id: text().notNull().unique(),
  projectId: text().notNull(),
  entity: text().$type<OutboxOperation['entity']>().notNull(),
  entityId: text().notNull(),
  /** Names the item in the upload queue. */
  title: text().notNull(),
  payload: text({ mode: 'json' }).$type<OutboxOperation>().notNull(),
  state: text().$type<OutboxState>().notNull().default('pending'),
  attempts: integer().notNull().default(0),
  nextAttemptAtMs: integer().notNull().default(0),
  lastError: text({ mode: 'json' }).$type<OutboxFailure>(),
  /** The record's version once a submission's content is on the server. */
  savedVersion: integer(),
  uploadedFileIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  /** True once a pull has delivered the entity, which may then be newer than the item's response. */
  hasPulledChange: integer({ mode: 'boolean' }).notNull().default(false),
  createdAt: text().notNull(),
});

/** Responses to this phone's writes that the change feed has not delivered yet. */
export const unverifiedWriteTable = sqliteTable('unverified_writes', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  entity: text().$type<Change['entity']>().notNull(),
  data: text({ mode: 'json' }).$type<NonNullable<Change['data']>>().notNull(),
  outboxItemId: text().notNull(),
});

export type ResetReason = NonNullable<ApiSchemas['ChangePage']['reset']>;

export const pullStateTable = sqliteTable('pull_states', {
  projectId: text().primaryKey(),
  cursor: text().notNull(),
  /** The counts give the progress of a pull that has more pages. */
  receivedCount: integer().notNull(),
  remainingCount: integer().notNull(),
  /** When the phone last held every change, or null before that. */
  completedAt: text(),
  /** Set while a reset has deleted only some of the project's copies. */
  pendingReset: text().$type<ResetReason>(),
});

/**
 * Server copies that the server no longer has after it was restored from a backup. An entity has
 * several when successive restores lost different revisions of it.
 */
export const lostCopyTable = sqliteTable(
  'lost_copies',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    entity: text().$type<Change['entity']>().notNull(),
    entityId: text().notNull(),
    data: text({ mode: 'json' }).$type<NonNullable<Change['data']>>().notNull(),
    /** True once the user has opened the list that holds it. */
    isAcknowledged: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [
    index('lost_copies_by_project').on(table.projectId, table.isAcknowledged),
    index('lost_copies_by_entity').on(table.entityId),
  ],
);

/** Files that the server also has, and that can therefore be evicted. */
export const cachedFileTable = sqliteTable('cached_files', {
  fileName: text().primaryKey(),
  attachmentId: text().notNull(),
  sizeBytes: integer().notNull(),
  lastUsedAtMs: integer().notNull(),
});

export type OutboxItem = typeof outboxTable.$inferSelect;
export type PullState = typeof pullStateTable.$inferSelect;
