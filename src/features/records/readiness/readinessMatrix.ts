import type { WorkTeam } from '../../../shared/domain/models';
import { compareNames, getNameKey } from '../../../shared/domain/names';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { listWorkProcesses } from '../../work-processes';
import { listWorkTeams } from '../../work-teams';
import { createUnbriefedWorkerLookup } from './briefedWorkers';
import {
  evaluateReadiness,
  findOpenBriefing,
  type Readiness,
  type ReadinessStep,
  type StepCandidate,
} from './readinessRules';
import { listStepCandidates } from './stepCandidates';

export interface TeamReadinessRow extends Readiness {
  processName: string;
  teamName: string;
  /** Null for a name that records use but the list of teams lacks. */
  teamId: string | null;
  unbriefedCount: number;
  openBriefing: ReadinessStep | null;
}

export interface ProcessReadiness {
  processName: string;
  teams: TeamReadinessRow[];
}

type NamePair = Pick<StepCandidate, 'processName' | 'processKey' | 'teamName' | 'teamKey'>;

interface ProcessGroup {
  processName: string;
  teamNamesByKey: Map<string, string>;
}

function indexByNameKey<Item extends { name: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [getNameKey(item.name), item]));
}

function listTeamPairs({ name: teamName, workProcesses }: WorkTeam): NamePair[] {
  const teamKey = getNameKey(teamName);
  return workProcesses.map(processName => ({
    processName,
    processKey: getNameKey(processName),
    teamName,
    teamKey,
  }));
}

function groupByProcessKey(pairs: NamePair[]): Map<string, ProcessGroup> {
  const groups = new Map<string, ProcessGroup>();
  for (const { processName, processKey, teamName, teamKey } of pairs) {
    const group = groups.get(processKey) ?? { processName, teamNamesByKey: new Map() };
    group.teamNamesByKey.set(teamKey, teamName);
    groups.set(processKey, group);
  }
  return groups;
}

/**
 * Returns each process with the teams that perform it or have a record for it, both by name.
 * Archived processes and teams are left out.
 */
export function listReadiness(database: LocalDatabase, projectId: string): ProcessReadiness[] {
  const teams = listWorkTeams(database, projectId);
  const teamsByKey = indexByNameKey(teams);
  const processesByKey = indexByNameKey(listWorkProcesses(database, projectId));
  const candidates = listStepCandidates(database, projectId);
  const listUnbriefed = createUnbriefedWorkerLookup(database, projectId);

  const evaluateProcess = (processKey: string, group: ProcessGroup): ProcessReadiness => {
    const processName = processesByKey.get(processKey)?.name ?? group.processName;
    const processCandidates = candidates.filter(candidate => candidate.processKey === processKey);
    const rows = [...group.teamNamesByKey]
      .filter(([teamKey]) => !teamsByKey.get(teamKey)?.archived)
      .map(([teamKey, teamName]) => {
        const team = teamsByKey.get(teamKey);
        return {
          processName,
          teamName: team?.name ?? teamName,
          teamId: team?.id ?? null,
          unbriefedCount: team ? listUnbriefed(processName, team).length : 0,
          openBriefing: findOpenBriefing(processCandidates, teamKey),
          ...evaluateReadiness(processCandidates, teamKey),
        };
      })
      .sort((first, second) => compareNames(first.teamName, second.teamName));
    return { processName, teams: rows };
  };

  const groups = groupByProcessKey([
    ...teams.flatMap(listTeamPairs),
    ...candidates.filter(candidate => candidate.teamKey !== ''),
  ]);
  return [...groups]
    .filter(([processKey]) => !processesByKey.get(processKey)?.archived)
    .map(([processKey, group]) => evaluateProcess(processKey, group))
    .filter(process => process.teams.length > 0)
    .sort((first, second) => compareNames(first.processName, second.processName));
}
