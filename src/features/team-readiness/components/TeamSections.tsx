import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkTeam } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import {
  Avatar,
  Card,
  Chip,
  ListCard,
  ListRow,
  QueryView,
  Section,
  Text,
} from '../../../shared/ui';
import { listReadiness, listUnbriefedWorkers } from '../../records';
import { TeamProcessCard } from './TeamProcessCard';

interface TeamSectionProps {
  team: WorkTeam;
  /** Absent when the user may not edit the team. */
  onEdit?: () => void;
}

function HintCard({ hint }: { hint: string }): ReactElement {
  return (
    <Card>
      <Text variant="note" color="muted-foreground">
        {hint}
      </Text>
    </Card>
  );
}

export function TeamProcesses({ team, onEdit }: TeamSectionProps): ReactElement {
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

export function TeamRoster({ team: { roster, leader }, onEdit }: TeamSectionProps): ReactElement {
  const { t } = useTranslation();
  const title = t('workTeams.roster.title');
  if (roster.length === 0) {
    return (
      <Section
        title={title}
        action={onEdit && { label: t('workTeams.roster.input'), onPress: onEdit }}
      >
        <HintCard hint={t('readiness.team.noRoster')} />
      </Section>
    );
  }
  return (
    <Section title={`${title} · ${roster.length}`}>
      <ListCard>
        {roster.map(({ name, trade }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={trade}
            trailing={isSameName(name, leader) && <Chip label={t('workTeams.fields.leader')} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
