import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createFileKey,
  LOCAL_KEY_PREFIX,
  resetFileQueries,
} from '../../shared/application/cacheKeys';
import { useServices } from '../../shared/application/servicesContext';
import { WorkspaceContext } from '../../shared/application/workspaceContext';
import { openWorkspace } from '../../shared/infrastructure/openWorkspace';
import { ErrorView, LaunchView, Screen } from '../../shared/ui';

interface WorkspaceProviderProps extends PropsWithChildren {
  userId: string;
  email: string;
  token: string;
}

/** Opens the user's database, and runs sync from the end of its migrations until sign-out. */
export function WorkspaceProvider({
  userId,
  email,
  token,
  children,
}: WorkspaceProviderProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();

  const notifyDataChanged = (): void => {
    // Invalidation alone would reuse a query's first read, which may precede the write.
    void queryClient.cancelQueries({ queryKey: LOCAL_KEY_PREFIX });
    void queryClient.invalidateQueries({ queryKey: LOCAL_KEY_PREFIX });
  };
  const onFileEvicted = (attachmentId: string): void => resetFileQueries(queryClient, attachmentId);
  const {
    data: workspace,
    error,
    refetch,
  } = useQuery({
    queryKey: createFileKey(['workspace', userId]),
    queryFn: () =>
      openWorkspace(services, { userId, email, token, notifyDataChanged, onFileEvicted }),
    structuralSharing: false,
  });

  useEffect(() => {
    workspace?.syncEngine.start(services.deviceEvents);
    return () => workspace?.syncEngine.stop();
  }, [services, workspace]);

  if (workspace) return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
  if (!error) return <LaunchView />;
  return (
    <Screen>
      <ErrorView
        title={t('common.crash.storageTitle')}
        error={error}
        onRetry={() => void refetch()}
      />
    </Screen>
  );
}
