import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import { TextButton } from '../../../../shared/ui';

export const WorkItemLink = memo(function WorkItemLink({
  workItemId,
}: {
  workItemId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  return (
    <TextButton
      icon={ListChecks}
      label={t('records.editor.openWorkItem')}
      className="-mb-2 -mt-4 self-start"
      onPress={() => navigation.navigate('WorkItem', { projectId, workItemId })}
    />
  );
});
