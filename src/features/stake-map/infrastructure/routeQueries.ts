import { and, count, desc, eq, isNull, max, min, notInArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordSummaryTable, workItemTable } from '../../../shared/infrastructure/database/schema';
import { selectArchivedIds, sortWorkItems } from '../../work-items';
import { getMainLine, type RouteLine, type RouteUnit } from '../domain/routeLines';
import {
  createLeafCondition,
  createLineCondition,
  createLineLeafCondition,
  createRampCondition,
  createUnitLeafCondition,
} from './lineConditions';
import { createOpenCondition } from './recordConditions';

export interface RouteLayout {
  mainLine: RouteLine;
  /** Leaves out a unit that lies wholly on ramps. */
  mainLineUnits: RouteUnit[];
  ramps: RouteLine[];
  itemCount: number;
  /** Where the main line's cursor starts. */
  initialMeters: number;
}

function countWorkItems(database: LocalDatabase, condition: SQL | undefined): number {
  const row = database.select({ rowCount: count() }).from(workItemTable).where(condition).get();
  return row?.rowCount ?? 0;
}

function listMainLineUnits(
  database: LocalDatabase,
  mainLine: RouteLine,
  ramps: RouteLine[],
): RouteUnit[] {
  const { archived, parentId, projectId } = workItemTable;
  const units = database
    .select()
    .from(workItemTable)
    .where(and(eq(projectId, mainLine.projectId), isNull(parentId), eq(archived, false)))
    .all();
  const isOnlyOnRamps = ({ id }: RouteUnit): boolean =>
    ramps.some(({ ramp }) => ramp?.unitId === id) &&
    countWorkItems(database, createUnitLeafCondition(mainLine, id)) === 0;
  return sortWorkItems(units.filter(unit => !isOnlyOnRamps(unit)));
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

/** Returns the start of the latest open record, else of the latest record, else of the first item. */
function getInitialMeters(database: LocalDatabase, line: RouteLine): number {
  const { fromMeters, occurredAt, projectId, statusChangedAt, workItemId } = recordSummaryTable;
  const isOnLine = and(eq(projectId, line.projectId), createLineCondition(workItemId, line));
  const openRecords = database
    .select({ fromMeters })
    .from(recordSummaryTable)
    .where(and(isOnLine, createOpenCondition(line.projectId)))
    .orderBy(desc(statusChangedAt));
  const records = database
    .select({ fromMeters })
    .from(recordSummaryTable)
    .where(isOnLine)
    .orderBy(desc(occurredAt));
  const workItems = database
    .select({ fromMeters: workItemTable.fromMeters })
    .from(workItemTable)
    .where(createLineLeafCondition(line))
    .orderBy(workItemTable.fromMeters);
  const range = openRecords.limit(1).get() ?? records.limit(1).get() ?? workItems.limit(1).get();
  return (range ?? line).fromMeters;
}

export function getRouteLayout(database: LocalDatabase, project: RoadProject): RouteLayout {
  const mainLine = getMainLine(project);
  const ramps = listRamps(database, project.id);
  const isLeaf = and(eq(workItemTable.projectId, project.id), createLeafCondition(project.id));
  return {
    mainLine,
    ramps,
    mainLineUnits: listMainLineUnits(database, mainLine, ramps),
    itemCount: countWorkItems(database, isLeaf),
    initialMeters: getInitialMeters(database, mainLine),
  };
}
