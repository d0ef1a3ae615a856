import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkTeam } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import { Avatar, Chip, ListCard, ListRow, Section } from '../../../shared/ui';
import { HintCard } from './HintCard';

interface TeamRosterProps {
  team: WorkTeam;
  /** Absent when the user may not edit the team. */
  onEdit?: () => void;
}

export function TeamRoster({ team: { roster, leader }, onEdit }: TeamRosterProps): ReactElement {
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
