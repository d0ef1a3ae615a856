import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../feedback/Banner';
import { OutboxStateChip } from '../sync/OutboxStateChip';
import type { LookupEntry } from './LookupList';

export function LookupEntryNotices({ entry }: { entry: LookupEntry }): ReactElement {
  const { t } = useTranslation();
  const { outboxState, archived } = entry;
  return (
    <>
      {outboxState && (
        <View className="self-start">
          <OutboxStateChip state={outboxState} />
        </View>
      )}
      {archived && (
        <Banner icon={Archive} tone="gray" message={t('common.lookup.archivedNotice')} />
      )}
    </>
  );
}
