import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { ButtonAction } from '../../../shared/ui';
import type { ModuleKey } from '../domain/todoItems';

export function useModuleLink(module: ModuleKey): ButtonAction {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const projectId = useCurrentProject().id;
  switch (module) {
    case 'log':
      return {
        label: t('home.modules.log'),
        onPress: () => navigate('SupervisionLog', { projectId }),
      };
    case 'approvalQueue':
      return {
        label: t('home.modules.approvalQueue'),
        onPress: () => navigate('ApprovalQueue', { projectId }),
      };
    case 'documents':
      return {
        label: t('home.modules.documents'),
        onPress: () => navigate('QcDocuments', { projectId }),
      };
    case 'drawings':
      return {
        label: t('home.modules.drawings'),
        onPress: () => navigate('ProjectTabs', { projectId, screen: 'Drawings' }),
      };
    default:
      return {
        label: t(`records.types.${module}.module`),
        onPress: () => navigate('ModuleList', { projectId, type: module }),
      };
  }
}
