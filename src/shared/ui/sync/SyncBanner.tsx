import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../application/useLocalQuery';
import { useLossSummary } from '../../application/useLossSummary';
import { useNow } from '../../application/useNow';
import { useRefresh } from '../../application/useRefresh';
import { useSyncStatus } from '../../application/useSyncStatus';
import { MS_PER_MINUTE } from '../../domain/timeUnits';
import { formatElapsedTime } from '../../i18n/dateFormats';
import { describeError } from '../../i18n/describeError';
import { listOutboxHeaders } from '../../infrastructure/outbox/outboxStore';
import { findLastPullTime } from '../../infrastructure/sync/pullChanges';
import { Banner } from '../feedback/Banner';

/** After this long, the banner says how old the phone's data is. */
const STALE_DATA_AGE_MS = 60 * MS_PER_MINUTE;

function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const { data: items = [] } = useLocalQuery(['pendingOutboxHeaders'], database =>
    listOutboxHeaders(database, { states: ['pending'] }),
  );
  const { data: pulledAt } = useLocalQuery(['lastPullTime'], findLastPullTime);
  const nowMs = useNow();
  const title =
    pulledAt && nowMs - Date.parse(pulledAt) >= STALE_DATA_AGE_MS
      ? t('sync.offline.staleTitle', { duration: formatElapsedTime(pulledAt, nowMs) })
      : t('sync.offline.title');
  const countKey = items.every(item => item.entity === 'record') ? 'records' : 'changes';
  const message =
    items.length === 0
      ? t('sync.offline.message')
      : t(`sync.offline.${countKey}`, { count: items.length });
  return <Banner icon={CloudOff} tone="gray" title={title} message={message} />;
}

export function RestoreBanner({ lostCount }: { lostCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon={DatabaseBackup}
      tone="amber"
      title={t('profile.retained.cause')}
      message={t('profile.retained.notice', { count: lostCount })}
      onPress={() => navigation.navigate('RetainedCopies')}
    />
  );
}

function useBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const isSessionExpired = useSyncStatus('isSessionExpired');
  const isOffline = useSyncStatus('isOffline');
  const pullError = useSyncStatus('pullError');
  const loss = useLossSummary();

  if (isSessionExpired) {
    return (
      <Banner
        icon={LogIn}
        tone="amber"
        title={t('sync.expired.title')}
        message={t('sync.expired.message')}
        onPress={() => navigation.navigate('Reauthentication')}
      />
    );
  }
  if (!loss.isAcknowledged) return <RestoreBanner lostCount={loss.lostCount} />;
  if (isOffline) return <OfflineBanner />;
  if (!pullError) return null;
  return (
    <Banner
      icon={CloudAlert}
      tone="red"
      title={t('sync.pullFailed')}
      message={describeError(pullError)}
      onPress={() => void refresh()}
    />
  );
}

/** Sits below a ScreenHeader and says why the screen may be out of date. Otherwise it is absent. */
export function SyncBanner(): ReactElement | null {
  const banner = useBanner();
  return banner && <View className="px-gutter pb-2 pt-1">{banner}</View>;
}
