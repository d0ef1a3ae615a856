import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { retryWrites } from '../../../shared/application/refusedWrites';
import { useRefresh } from '../../../shared/application/useRefresh';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { IconTile, ListCard, ListRow, Section, useToast } from '../../../shared/ui';
import { useOutboxPage } from '../hooks/useOutboxPage';
import { OutboxCard } from './OutboxCard';

export function UploadSections(): ReactElement | null {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const refresh = useRefresh();
  const isSessionExpired = useSyncStatus('isSessionExpired');
  const refusedPage = useOutboxPage(['failed', 'conflict']);
  const pendingPage = useOutboxPage(['pending']);
  if (!refusedPage || !pendingPage) return null;

  if (refusedPage.totalCount + pendingPage.totalCount === 0) {
    return (
      <Section title={t('profile.queue.title')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon={CloudCheck} tone="green" />}
            title={t('profile.queue.emptyTitle')}
            subtitle={t('profile.queue.records', { count: 0 })}
          />
        </ListCard>
      </Section>
    );
  }
  const retryAll = (): void => {
    try {
      retryWrites(workspace);
    } catch (error) {
      toast.showError(error);
    }
  };
  const retryAllAction = { label: t('profile.actions.retryAll'), onPress: retryAll };
  const retryAction = { label: t('profile.actions.retry'), onPress: () => void refresh() };
  return (
    <>
      {refusedPage.totalCount > 0 && (
        <Section
          title={t('profile.queue.refused', { count: refusedPage.totalCount })}
          action={refusedPage.failedCount > 1 ? retryAllAction : undefined}
        >
          <OutboxCard page={refusedPage} />
        </Section>
      )}
      {pendingPage.totalCount > 0 && (
        <Section
          title={t(`profile.queue.${pendingPage.noun}`, { count: pendingPage.totalCount })}
          action={isSessionExpired ? undefined : retryAction}
        >
          <OutboxCard page={pendingPage} />
        </Section>
      )}
    </>
  );
}
