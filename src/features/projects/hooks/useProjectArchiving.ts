import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useWriteWithFeedback } from '../../../shared/ui';
import { createProjectRequest } from '../infrastructure/projectWrites';

/** Returns a function that archives or restores the current project and then leaves the screen. */
export function useProjectArchiving(): (archived: boolean) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const write = useWriteWithFeedback();
  return archived => {
    if (write.isPending) return;
    const request = createProjectRequest({ ...project, archived });
    const successMessage = t(archived ? 'projects.archive.done' : 'projects.archived.restored');
    write.mutate({ request, successMessage }, { onSuccess: () => navigation.goBack() });
  };
}
