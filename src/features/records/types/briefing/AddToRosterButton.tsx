import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkTeam } from '../../../../shared/domain/models';
import { getNameKey } from '../../../../shared/domain/names';
import type { WithOutboxState } from '../../../../shared/infrastructure/outbox/applyQueuedWrites';
import { TextButton, useWriteWithFeedback } from '../../../../shared/ui';
import { createTeamRequest, MAX_WORKER_COUNT } from '../../../work-teams';

interface AddToRosterButtonProps {
  team: WithOutboxState<WorkTeam>;
  attendeeNames: string[];
}

/** Adds the attendees that the team's roster lacks. Renders nothing when there are none. */
export const AddToRosterButton = memo(function AddToRosterButton({
  team: { outboxState, ...team },
  attendeeNames,
}: AddToRosterButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const write = useWriteWithFeedback();
  const workerKeys = new Set(team.roster.map(worker => getNameKey(worker.name)));
  const newNames = attendeeNames.filter(name => !workerKeys.has(getNameKey(name)));
  const roster = [...team.roster, ...newNames.map(name => ({ name, trade: '' }))];
  if (newNames.length === 0 || roster.length > MAX_WORKER_COUNT) return null;

  return (
    <TextButton
      icon={UsersRound}
      label={t('briefing.attendees.saveToRoster', { count: newNames.length })}
      isDisabled={write.isPending}
      className="-my-2 self-start"
      onPress={() =>
        write.mutate({
          request: createTeamRequest({ ...team, roster }),
          successMessage: t('briefing.attendees.savedToRoster'),
        })
      }
    />
  );
});
