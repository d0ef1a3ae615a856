import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  Drawing,
  Member,
  Role,
  WorkItem,
  WorkProcess,
  WorkTeam,
} from '../../../domain/models';

// Server copies. Only sync writes them, and a row has the shape of its API resource.

export const projectTable = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  code: text().notNull(),
  startStake: text().notNull(),
  endStake: text().notNull(),
  contractorOrg: text().notNull(),
  supervisorOrg: text().notNull(),
  createdBy: text().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  version: integer().notNull(),
  role: text().$type<Role>().notNull(),
  /** False once the server stops listing the project for this user. */
  isListed: integer({ mode: 'boolean' }).notNull(),
});

export const memberTable = sqliteTable(
  'members',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    userId: text(),
    inviteEmail: text().notNull(),
    role: text().$type<Role>().notNull(),
    status: text().$type<Member['status']>().notNull(),
    displayName: text().notNull(),
    organisation: text().notNull(),
    isInvitationUndeliverable: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [index('members_by_user').on(table.projectId, table.userId)],
);

export const workItemTable = sqliteTable(
  'work_items',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    parentId: text(),
    level: text().$type<WorkItem['level']>().notNull(),
    name: text().notNull(),
    stakeFrom: text().notNull(),
    stakeTo: text().notNull(),
    code: text().notNull(),
    alignment: text().notNull(),
    workProcess: text().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    version: integer().notNull(),
    fromMeters: integer().notNull(),
    toMeters: integer().notNull(),
  },
  table => [
    index('work_items_by_stake').on(
      table.projectId,
      table.alignment,
      table.fromMeters,
      table.toMeters,
    ),
    index('work_items_by_parent').on(
      table.projectId,
      table.parentId,
      table.id,
      table.level,
      table.alignment,
    ),
    index('work_items_by_code').on(
      table.projectId,
      table.code,
      table.fromMeters,
      table.name,
      table.parentId,
    ),
    index('archived_work_items')
      .on(table.projectId)
      .where(sql`archived = 1`),
  ],
);

export const workTeamTable = sqliteTable('work_teams', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  name: text().notNull(),
  leader: text().notNull(),
  workProcesses: text({ mode: 'json' }).$type<string[]>().notNull(),
  roster: text({ mode: 'json' }).$type<WorkTeam['roster']>().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  version: integer().notNull(),
});

export const workProcessTable = sqliteTable('work_processes', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  name: text().notNull(),
  method: text().notNull(),
  qualityRequirements: text().notNull(),
  safetyMeasures: text().notNull(),
  checkpoints: text({ mode: 'json' }).$type<string[]>().notNull(),
  measurements: text({ mode: 'json' }).$type<WorkProcess['measurements']>().notNull(),
  parameterNames: text({ mode: 'json' }).$type<string[]>().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  version: integer().notNull(),
});

export const logEntryTable = sqliteTable(
  'log_entries',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    authorId: text().notNull(),
    authorName: text().notNull(),
    date: text().notNull(),
    utcOffsetMinutes: integer().notNull(),
    weather: text().notNull(),
    temperatureC: real(),
    activities: text().notNull(),
    problems: text().notNull(),
    actions: text().notNull(),
    updatedAt: text().notNull(),
    version: integer().notNull(),
  },
  table => [index('log_entries_by_date').on(table.projectId, table.date)],
);

export const drawingTable = sqliteTable(
  'drawings',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    folder: text().notNull(),
    number: text().notNull(),
    title: text().notNull(),
    revision: text().notNull(),
    status: text().$type<Drawing['status']>().notNull(),
    fileAttachmentId: text().notNull(),
    fileSizeBytes: integer().notNull(),
    supersedesDrawingId: text(),
    createdBy: text().notNull(),
    createdByName: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('drawings_by_number').on(table.projectId, table.number)],
);
