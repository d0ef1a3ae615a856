import { t } from 'i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type { RoadProject, WorkTeam } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';

export type RosterEntry = WorkTeam['roster'][number];

export function canEditWorkTeams({ role, archived }: RoadProject): boolean {
  return !archived && (role === 'admin' || role === 'contractor');
}

export function isPerformingProcess(
  team: Pick<WorkTeam, 'workProcesses'>,
  processName: string,
): boolean {
  return team.workProcesses.some(name => isSameName(name, processName));
}

/** `Led by Li Wei · 9 workers` */
export function describeTeam({ leader, roster }: WorkTeam): string {
  const sizeText =
    roster.length > 0
      ? t('workTeams.workerCount', { count: roster.length })
      : t('workTeams.noRoster');
  return joinParts(leader && t('workTeams.ledBy', { leader }), sizeText);
}
