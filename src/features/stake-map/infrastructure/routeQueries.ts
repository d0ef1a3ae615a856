import { and, count, desc, eq, inArray, isNull, max, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { RoadProject, WorkItem } from '../../../shared/domain/models';
import { OPEN_STATUSES } from '../../../shared/domain/recordFields';
import { getStakeMeters, MAIN_ALIGNMENTS } from '../../../shared/domain/stakes';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordSummaryTable, workItemTable } from '../../../shared/infrastructure/database/schema';
import { sortWorkItems } from '../../work-items';
import type { RouteLine } from '../domain/routeLines';
import { createLeafCondition, createLineCondition, createRampCondition } from './lineConditions';

export interface RouteLayout {
  mainLine: RouteLine;
  mainLineUnits: Pick<WorkItem, 'id' | 'name'>[];
  ramps: RouteLine[];
  itemCount: number;
  /** Where the cursor starts: at the open record with the latest action. */
  initialMeters: number;
}

export function getMainLine(project: RoadProject): RouteLine {
  return {
    projectId: project.id,
    ramp: null,
    fromMeters: getStakeMeters(project.startStake),
    toMeters: getStakeMeters(project.endStake),
  };
}

function listRamps(database: LocalDatabase, projectId: string): RouteLine[] {
  const { alignment, archived, fromMeters, id, parentId, toMeters } = workItemTable;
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
    .where(and(eq(workItemTable.projectId, projectId), createRampCondition(), eq(archived, false)))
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
        createLineCondition(workItemId, line),
      ),
    )
    .orderBy(desc(statusChangedAt))
    .limit(1)
    .get()?.fromMeters;
}

export function getRouteLayout(database: LocalDatabase, project: RoadProject): RouteLayout {
  const isInProject = eq(workItemTable.projectId, project.id);
  const mainLine = getMainLine(project);
  const units = database
    .select()
    .from(workItemTable)
    .where(and(isInProject, isNull(workItemTable.parentId)))
    .all();
  const leaves = database
    .select({ itemCount: count() })
    .from(workItemTable)
    .where(and(isInProject, createLeafCondition()))
    .get();
  return {
    mainLine,
    mainLineUnits: sortWorkItems(
      units.filter(unit => !unit.archived && MAIN_ALIGNMENTS.includes(unit.alignment)),
    ),
    ramps: listRamps(database, project.id),
    itemCount: leaves?.itemCount ?? 0,
    initialMeters: findLatestOpenMeters(database, mainLine) ?? mainLine.fromMeters,
  };
}
