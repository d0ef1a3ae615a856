import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OPEN_STATUSES } from '../../../shared/domain/recordFields';
import { Section, Text, Touchable } from '../../../shared/ui';
import { sumRecordCounts } from '../domain/workItemProgress';
import type { WorkItemPage } from '../infrastructure/workItemPage';

const SUPERVISION_TYPES = ['standby', 'patrol', 'instruction'] as const;

export function SupervisionCounts({
  page: { counts, workItem },
}: {
  page: WorkItemPage;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('stakeMap.page.supervision')}>
      <View className="flex-row flex-wrap gap-2">
        {SUPERVISION_TYPES.map(type => {
          const openCount = sumRecordCounts(counts, type, OPEN_STATUSES);
          return (
            <Touchable
              key={type}
              onPress={() =>
                navigation.navigate('ModuleList', {
                  projectId: workItem.projectId,
                  type,
                  workItemId: workItem.id,
                })
              }
              className="grow rounded-card border border-border bg-card px-3 py-2.5"
            >
              <Text variant="heading">{sumRecordCounts(counts, type)}</Text>
              <Text variant="secondary">{t(`records.types.${type}.module`)}</Text>
              {openCount > 0 && (
                <Text variant="captionStrong" color="red">
                  {t('stakeMap.page.supervisionOpen', { count: openCount })}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
