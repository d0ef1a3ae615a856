import { and, eq, inArray } from 'drizzle-orm';

import type { WorkTeam } from '../../../shared/domain/models';
import { compareNames, getNameKey, isSameName } from '../../../shared/domain/names';
import { TEAM_RECORD_TYPES } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordSummaryTable, workTeamTable } from '../../../shared/infrastructure/database/schema';
import {
  applyQueuedWrites,
  type WithOutboxState,
} from '../../../shared/infrastructure/outbox/applyQueuedWrites';

/** Returns the project's teams by name, archived ones included. */
export function listWorkTeams(
  database: LocalDatabase,
  projectId: string,
): WithOutboxState<WorkTeam>[] {
  const serverCopies = database
    .select()
    .from(workTeamTable)
    .where(eq(workTeamTable.projectId, projectId))
    .all();
  return applyQueuedWrites(database, { entity: 'workTeam', projectId }, serverCopies).sort(
    (first, second) => compareNames(first.name, second.name),
  );
}

export function findWorkTeamByName(
  database: LocalDatabase,
  projectId: string,
  name: string,
): WithOutboxState<WorkTeam> | null {
  return listWorkTeams(database, projectId).find(team => isSameName(team.name, name)) ?? null;
}

/** Returns whether a submitted record names the team, which then can only be archived. */
export function isTeamNameInUse(database: LocalDatabase, projectId: string, name: string): boolean {
  const { type, teamKey } = recordSummaryTable;
  const row = database
    .select({ teamKey })
    .from(recordSummaryTable)
    .where(
      and(
        eq(recordSummaryTable.projectId, projectId),
        inArray(type, TEAM_RECORD_TYPES),
        eq(teamKey, getNameKey(name)),
      ),
    )
    .limit(1)
    .get();
  return row !== undefined;
}
