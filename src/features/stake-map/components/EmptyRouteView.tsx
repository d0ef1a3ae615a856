import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { EmptyView } from '../../../shared/ui';

export function EmptyRouteView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId, archived, role } = useCurrentProject();
  const title = t('stakeMap.empty.title');

  if (role !== 'admin' || archived) {
    return <EmptyView icon={Route} title={title} hint={t('stakeMap.empty.hint')} />;
  }
  return (
    <EmptyView
      icon={Route}
      title={title}
      hint={t('stakeMap.empty.adminHint')}
      action={{
        icon: Plus,
        label: t('stakeMap.empty.action'),
        onPress: () => navigation.navigate('WorkItems', { projectId }),
      }}
    />
  );
}
