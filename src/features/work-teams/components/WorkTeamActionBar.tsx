import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkTeam } from '../../../shared/domain/models';
import { ActionBar, Button, LookupEntryMenu } from '../../../shared/ui';
import { createTeamRequest } from '../infrastructure/workTeamWrites';

interface WorkTeamActionBarProps {
  team: WorkTeam;
  isInUse: boolean;
  onEdit: () => void;
}

export function WorkTeamActionBar({ team, isInUse, onEdit }: WorkTeamActionBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <LookupEntryMenu
        entity="workTeam"
        entry={team}
        isInUse={isInUse}
        createRequest={createTeamRequest}
      />
      <Button icon={Pencil} label={t('workTeams.edit')} onPress={onEdit} className="flex-1" />
    </ActionBar>
  );
}
