import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../../shared/application/useRefresh';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { EmptyView, ErrorView, SkeletonList } from '../../../shared/ui';
import { useAccount } from '../../auth';

/** Says "No projects yet" only once the server has confirmed it. */
export function NoProjectsView({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const { canCreateProjects, email } = useAccount();
  const refresh = useRefresh();
  const hasProjectList = useSyncStatus('hasProjectList');
  const pullError = useSyncStatus('pullError');

  if (!hasProjectList)
    return pullError ? (
      <ErrorView error={pullError} onRetry={() => void refresh()} />
    ) : (
      <SkeletonList />
    );
  if (canCreateProjects) {
    return (
      <EmptyView
        icon={Route}
        title={t('home.projectList.emptyTitle')}
        hint={t('home.projectList.emptyHintForCreator')}
        action={{ icon: Plus, label: t('projects.create'), onPress: onCreate }}
      />
    );
  }
  return (
    <EmptyView
      icon={Route}
      title={t('home.projectList.emptyTitle')}
      hint={t('home.projectList.emptyHint', { email })}
      action={{
        icon: RefreshCw,
        variant: 'secondary',
        label: t('home.projectList.checkAgain'),
        onPress: () => void refresh(),
      }}
    />
  );
}
