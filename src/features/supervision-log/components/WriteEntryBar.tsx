import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../../shared/ui';
import { useOwnEntry } from '../hooks/useOwnEntry';
import type { OwnEntryState } from '../infrastructure/ownEntry';

function getAction(state: OwnEntryState | undefined): 'write' | 'edit' | 'continue' {
  if (state?.draftValues) return 'continue';
  return state?.entry ? 'edit' : 'write';
}

export function WriteEntryBar({
  projectId,
  date,
}: {
  projectId: string;
  date: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = getAction(useOwnEntry(projectId, date).data);
  return (
    <ActionBar>
      <Button
        icon={Pencil}
        variant={action === 'edit' ? 'secondary' : 'primary'}
        label={t(`log.actions.${action}`)}
        onPress={() => navigation.navigate('LogEditor', { projectId, date })}
        className="flex-1"
      />
    </ActionBar>
  );
}
