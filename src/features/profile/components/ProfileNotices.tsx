import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useLossSummary } from '../../../shared/application/useLossSummary';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { MS_PER_MINUTE } from '../../../shared/domain/timeUnits';
import { formatElapsedTime } from '../../../shared/i18n/dateFormats';
import { Banner, RestoreBanner } from '../../../shared/ui';

const MAX_CLOCK_OFFSET_MS = 5 * MS_PER_MINUTE;

export function ClockNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { serverClock, statusStore } = useWorkspace();
  // Each response of the server updates the offset and then the status.
  const offsetMs = useSyncExternalStore(statusStore.addListener, () => serverClock.getOffsetMs());
  if (Math.abs(offsetMs) <= MAX_CLOCK_OFFSET_MS) return null;

  const duration = formatElapsedTime(
    0,
    Math.round(Math.abs(offsetMs) / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
  return (
    <Banner
      icon={ClockAlert}
      tone="amber"
      title={t(offsetMs > 0 ? 'profile.clock.behind' : 'profile.clock.ahead', { duration })}
      message={t('profile.clock.advice')}
    />
  );
}

/** Until the user has opened the list, SyncBanner reports the loss on every screen instead. */
export function RestoreNotice(): ReactElement | null {
  const { lostCount, isAcknowledged } = useLossSummary();
  return lostCount > 0 && isAcknowledged ? <RestoreBanner lostCount={lostCount} /> : null;
}
