import { and, eq, sql } from 'drizzle-orm';

import type { WorkTeam } from '../../../shared/domain/models';
import { getNameKey } from '../../../shared/domain/names';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { briefedWorkerTable } from '../../../shared/infrastructure/database/schema';

type UnbriefedWorkerLookup = (processName: string, team: WorkTeam) => WorkTeam['roster'];

/** Reads who was briefed once, for any number of processes and teams. */
export function createUnbriefedWorkerLookup(
  database: LocalDatabase,
  projectId: string,
  onlyProcessName?: string,
): UnbriefedWorkerLookup {
  const { processKey, teamKey, workerKey } = briefedWorkerTable;
  // A name key has no white space, so a space separates keys safely.
  const rows = database
    .select({ processKey, teamKey, workerKeys: sql<string>`group_concat(${workerKey}, ' ')` })
    .from(briefedWorkerTable)
    .where(
      and(
        eq(briefedWorkerTable.projectId, projectId),
        onlyProcessName === undefined ? undefined : eq(processKey, getNameKey(onlyProcessName)),
      ),
    )
    .groupBy(processKey, teamKey)
    .all();
  const workerKeysByPair = new Map(
    rows.map(row => [`${row.processKey} ${row.teamKey}`, row.workerKeys]),
  );

  return (processName, team) => {
    const pairKey = `${getNameKey(processName)} ${getNameKey(team.name)}`;
    const briefedKeys = new Set(workerKeysByPair.get(pairKey)?.split(' '));
    return team.roster.filter(worker => !briefedKeys.has(getNameKey(worker.name)));
  };
}

/** Returns those on the roster who attended no approved briefing of the team for the process. */
export function listUnbriefedWorkers(
  database: LocalDatabase,
  processName: string,
  team: WorkTeam,
): WorkTeam['roster'] {
  return createUnbriefedWorkerLookup(database, team.projectId, processName)(processName, team);
}
