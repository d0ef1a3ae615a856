import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../../../shared/application/useNow';
import { formatStakeRange } from '../../../../shared/domain/stakes';
import { Icon, Text, Touchable } from '../../../../shared/ui';
import { isOverdue, OverdueChip, RecordStatusChip } from '../../../records';
import { formatWorkItemPath } from '../../../work-items';
import type { RecordDetail } from '../../domain/recordDetail';

export function RecordHeading({ detail }: { detail: RecordDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { record, content, outboxItem, workItemPath, alignment } = detail;
  const { projectId, workItemId } = content;

  return (
    <View className="-mb-2">
      {/* The chips move above a title that leaves no room beside it. */}
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-3 gap-y-1.5">
        <Text selectable role="heading" variant="title" className="max-w-full">
          {content.title}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          <RecordStatusChip
            type={content.type}
            status={record?.status ?? 'draft'}
            outboxState={outboxItem?.state}
          />
          {record && isOverdue(record, nowMs) && <OverdueChip />}
        </View>
      </View>
      <Touchable
        role="link"
        accessibilityHint={t('approvals.detail.openWorkItem')}
        onPress={() => navigation.navigate('WorkItem', { projectId, workItemId })}
        className="min-h-touch flex-row items-center gap-2 py-1.5"
      >
        <View className="flex-1">
          <Text variant="note" color="muted-foreground" numberOfLines={4}>
            {formatWorkItemPath(workItemPath)}
          </Text>
          <Text variant="mono" numberOfLines={2}>
            {formatStakeRange(content, alignment)}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      </Touchable>
    </View>
  );
}
