import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../feedback/Banner';
import { OUTBOX_STATE_STYLES } from '../sync/OutboxStateChip';
import type { LookupEntry } from './LookupList';

export function LookupEntryNotices({ entry }: { entry: LookupEntry }): ReactElement {
  const { t } = useTranslation();
  const { outboxState, archived } = entry;
  return (
    <>
      {outboxState && (
        <Banner {...OUTBOX_STATE_STYLES[outboxState]} title={t(`sync.states.${outboxState}`)} />
      )}
      {archived && (
        <Banner icon={Archive} tone="gray" message={t('common.lookup.archivedNotice')} />
      )}
    </>
  );
}
