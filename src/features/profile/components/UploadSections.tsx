import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../../shared/application/useRefresh';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { IconTile, ListCard, ListRow, Section } from '../../../shared/ui';
import { useOutboxPage } from '../hooks/useOutboxPage';
import { OutboxCard } from './OutboxCard';

export function UploadSections(): ReactElement | null {
  const { t } = useTranslation();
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
  const retryAction = { label: t('profile.actions.retry'), onPress: () => void refresh() };
  return (
    <>
      {refusedPage.totalCount > 0 && (
        <Section title={t('profile.queue.refused', { count: refusedPage.totalCount })}>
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
