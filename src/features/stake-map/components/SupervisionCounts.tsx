import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordType } from '../../../shared/domain/models';
import { OPEN_STATUSES } from '../../../shared/domain/recordFields';
import { Section, Text, Touchable } from '../../../shared/ui';
import { sumRecordCounts } from '../domain/workItemProgress';
import { useRecordTypeLink } from '../hooks/useRecordTypeLink';
import type { WorkItemPage } from '../infrastructure/workItemPage';

const SUPERVISION_TYPES = ['standby', 'patrol', 'instruction'] as const;
const TILE_CLASS_NAME = 'min-w-[26%] grow rounded-card border border-border bg-card px-3 py-2.5';

function CountTile({
  page: { counts, workItem },
  type,
}: {
  page: WorkItemPage;
  type: RecordType;
}): ReactElement {
  const { t } = useTranslation();
  const recordCount = sumRecordCounts(counts, type);
  const openCount = sumRecordCounts(counts, type, OPEN_STATUSES);
  const onPress = useRecordTypeLink(workItem, type, recordCount > 0);
  const content = (
    <>
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="heading" color={recordCount > 0 ? 'foreground' : 'muted-foreground'}>
          {recordCount}
        </Text>
        {openCount > 0 && (
          <Text variant="captionStrong" color="red">
            {t('stakeMap.page.supervisionOpen', { count: openCount })}
          </Text>
        )}
      </View>
      <Text variant="secondary">{t(`records.types.${type}.module`)}</Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible className={TILE_CLASS_NAME}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} className={TILE_CLASS_NAME}>
      {content}
    </Touchable>
  );
}

export function SupervisionCounts({ page }: { page: WorkItemPage }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('stakeMap.page.supervision')}>
      <View className="flex-row flex-wrap gap-2">
        {SUPERVISION_TYPES.map(type => (
          <CountTile key={type} page={page} type={type} />
        ))}
      </View>
    </Section>
  );
}
