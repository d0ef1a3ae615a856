import {
  and,
  count,
  desc,
  eq,
  inArray,
  max,
  min,
  not,
  notInArray,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { RoadProject } from '../../../shared/domain/models';
import { OPEN_STATUSES } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordSummaryTable, workItemTable } from '../../../shared/infrastructure/database/schema';
import { selectArchivedIds, sortWorkItems } from '../../work-items';
import { getMainLine, type RouteLine, type RouteUnit } from '../domain/routeLines';
import { createAbandonedCondition } from './abandonedCondition';
import { createLeafCondition, createLineCondition, createRampCondition } from './lineConditions';

export interface RouteLayout {
  mainLine: RouteLine;
  /** Leaves out a unit that lies wholly on ramps. */
  mainLineUnits: RouteUnit[];
  ramps: RouteLine[];
  itemCount: number;
  /** Where the cursor starts: at the open record with the latest action. */
  initialMeters: number;
}

function listMainLineUnits(database: LocalDatabase, projectId: string): RouteUnit[] {
  const { id, parentId } = workItemTable;
  const selectParentOrUnitIds = (condition: SQL | undefined): SQLWrapper =>
    database
      .selectDistinct({ id: sql`coalesce(${parentId}, ${id})` })
      .from(workItemTable)
      .where(condition);
  const parentIds = selectParentOrUnitIds(
    and(
      eq(workItemTable.projectId, projectId),
      sql`not ${createRampCondition()}`,
      createLeafCondition(projectId),
    ),
  );
  const unitIds = selectParentOrUnitIds(inArray(id, parentIds));
  return sortWorkItems(database.select().from(workItemTable).where(inArray(id, unitIds)).all());
}

function listRamps(database: LocalDatabase, projectId: string): RouteLine[] {
  const { alignment, fromMeters, id, parentId, toMeters } = workItemTable;
  const parent = alias(workItemTable, 'parent');
  const unit = alias(workItemTable, 'unit');
  return database
    .select({
      alignment,
      unitId: unit.id,
      unitName: unit.name,
      fromMeters: min(fromMeters).mapWith(Number),
      toMeters: max(toMeters).mapWith(Number),
    })
    .from(workItemTable)
    .leftJoin(parent, eq(parent.id, parentId))
    .innerJoin(unit, eq(unit.id, sql`coalesce(${parent.parentId}, ${parentId}, ${id})`))
    .where(
      and(
        eq(workItemTable.projectId, projectId),
        createRampCondition(),
        notInArray(id, selectArchivedIds(projectId)),
      ),
    )
    .groupBy(alignment, unit.id)
    .orderBy(unit.name, alignment)
    .all()
    .map(row => ({
      projectId,
      fromMeters: row.fromMeters,
      toMeters: row.toMeters,
      ramp: { alignment: row.alignment, unitId: row.unitId, unitName: row.unitName },
    }));
}

function findLatestOpenMeters(database: LocalDatabase, line: RouteLine): number | undefined {
  const { fromMeters, projectId, status, statusChangedAt, workItemId } = recordSummaryTable;
  return database
    .select({ fromMeters })
    .from(recordSummaryTable)
    .where(
      and(
        eq(projectId, line.projectId),
        inArray(status, OPEN_STATUSES),
        not(createAbandonedCondition(line.projectId)),
        createLineCondition(workItemId, line),
      ),
    )
    .orderBy(desc(statusChangedAt))
    .limit(1)
    .get()?.fromMeters;
}

export function getRouteLayout(database: LocalDatabase, project: RoadProject): RouteLayout {
  const mainLine = getMainLine(project);
  const leaves = database
    .select({ itemCount: count() })
    .from(workItemTable)
    .where(and(eq(workItemTable.projectId, project.id), createLeafCondition(project.id)))
    .get();
  return {
    mainLine,
    mainLineUnits: listMainLineUnits(database, project.id),
    ramps: listRamps(database, project.id),
    itemCount: leaves?.itemCount ?? 0,
    initialMeters: findLatestOpenMeters(database, mainLine) ?? mainLine.fromMeters,
  };
}
