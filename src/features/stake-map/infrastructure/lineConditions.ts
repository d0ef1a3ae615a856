import {
  and,
  eq,
  gt,
  gte,
  inArray,
  lte,
  notInArray,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { QueryBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MAIN_ALIGNMENTS } from '../../../shared/domain/stakes';
import { workItemTable } from '../../../shared/infrastructure/database/schema';
import { selectArchivedIds, selectSubtreeIds } from '../../work-items';
import type { RouteLine } from '../domain/routeLines';
import type { MeterRange } from '../domain/stripSegments';

function selectWorkItemIds(projectId: string, condition: SQL | undefined): SQLWrapper {
  return new QueryBuilder({ casing: 'snake_case' })
    .select({ id: workItemTable.id })
    .from(workItemTable)
    .where(and(eq(workItemTable.projectId, projectId), condition));
}

/** Matches rows whose `workItemId` column names a work item on the line. */
export function createLineCondition(
  workItemId: SQLiteColumn,
  { projectId, ramp }: RouteLine,
): SQL | undefined {
  if (ramp) {
    return and(
      inArray(
        workItemId,
        selectWorkItemIds(projectId, eq(workItemTable.alignment, ramp.alignment)),
      ),
      inArray(workItemId, selectSubtreeIds(projectId, ramp.unitId)),
    );
  }
  return notInArray(workItemId, selectWorkItemIds(projectId, createRampCondition()));
}

/** The comparison lets the index skip the main line, which holds nearly every row. */
export function createRampCondition(): SQL | undefined {
  return and(gt(workItemTable.alignment, ''), notInArray(workItemTable.alignment, MAIN_ALIGNMENTS));
}

export function createOverlapCondition(
  table: Record<keyof MeterRange, SQLiteColumn>,
  range: MeterRange,
): SQL | undefined {
  return and(lte(table.fromMeters, range.toMeters), gte(table.toMeters, range.fromMeters));
}

/** Matches the work items in use that have no children: the pieces of the road itself. */
export function createLeafCondition(projectId: string): SQL | undefined {
  const { id, level } = workItemTable;
  const hasNoChildren = sql`not exists (select 1 from ${workItemTable} child where child.project_id = ${projectId} and child.parent_id = ${id})`;
  return and(notInArray(id, selectArchivedIds(projectId)), or(eq(level, 'item'), hasNoChildren));
}

export function createLineLeafCondition(line: RouteLine): SQL | undefined {
  const { alignment, id, projectId } = workItemTable;
  return and(
    eq(projectId, line.projectId),
    line.ramp ? createLineCondition(id, line) : inArray(alignment, MAIN_ALIGNMENTS),
    createLeafCondition(line.projectId),
  );
}

export function createUnitLeafCondition(line: RouteLine, unitId: string): SQL | undefined {
  return and(
    inArray(workItemTable.id, selectSubtreeIds(line.projectId, unitId)),
    createLineCondition(workItemTable.id, line),
    createLeafCondition(line.projectId),
  );
}
