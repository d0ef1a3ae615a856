import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkTeam } from '../../../shared/domain/models';
import { QueryView, Section } from '../../../shared/ui';
import { listReadiness, listUnbriefedWorkers } from '../../records';
import { HintCard } from './HintCard';
import { TeamProcessCard } from './TeamProcessCard';

interface TeamProcessesProps {
  team: WorkTeam;
  /** Absent when the user may not edit the team. */
  onEdit?: () => void;
}

export function TeamProcesses({ team, onEdit }: TeamProcessesProps): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(
    ['teamProcesses', team],
    database =>
      listReadiness(database, team.projectId)
        .flatMap(process => process.teams.filter(row => row.teamId === team.id))
        .map(row => ({
          row,
          unbriefedNames: listUnbriefedWorkers(database, row.processName, team).map(
            worker => worker.name,
          ),
        })),
    { shouldKeepPreviousData: true },
  );
  const isEmpty = query.data?.length === 0;
  const action = onEdit && { label: t('readiness.team.chooseProcesses'), onPress: onEdit };

  return (
    <Section title={t('workTeams.processes.title')} action={isEmpty ? action : undefined}>
      {isEmpty && <HintCard hint={t('readiness.team.noProcesses')} />}
      <QueryView query={query}>
        {cards =>
          cards.map(card => (
            <TeamProcessCard
              key={card.row.processName}
              {...card}
              hasRoster={team.roster.length > 0}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}
