import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { Banner, OUTBOX_STATE_STYLES } from '../../../shared/ui';
import { formatLogDay } from '../domain/logDates';
import { listLatestRefusals } from '../infrastructure/ownEntry';

/** One banner for each day whose entry the server refused, whichever month is shown. */
export function RefusalBanners({ projectId }: { projectId: string }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: refusals = [] } = useLocalQuery(['logRefusals', projectId], database =>
    listLatestRefusals(database, projectId),
  );
  return refusals.map(({ itemId, entry: { date }, isConflict }) =>
    isConflict ? (
      <Banner
        key={itemId}
        {...OUTBOX_STATE_STYLES.conflict}
        title={t('log.merge.offerTitle', { day: formatLogDay(date) })}
        message={t('log.merge.offerMessage')}
        onPress={() => navigation.navigate('LogEditor', { projectId, date })}
      />
    ) : (
      <Banner
        key={itemId}
        {...OUTBOX_STATE_STYLES.failed}
        title={t('log.refused', { day: formatLogDay(date) })}
        onPress={() => navigation.navigate('OutboxItem', { itemId })}
      />
    ),
  );
}
