import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../../shared/domain/joinParts';
import { Chip, Icon, IconTile, ListCard, Text, TextButton, Touchable } from '../../../shared/ui';
import { RECORD_TYPE_STYLES } from '../../records';
import { formatWorkItemPath, formatWorkItemStakes } from '../../work-items';
import type { DocumentGroup } from '../infrastructure/groupQueries';
import { GroupRecords } from './GroupRecords';

interface GroupCardProps {
  group: DocumentGroup;
  isExpanded: boolean;
  onToggle: () => void;
}

export function GroupCard({ group, isExpanded, onToggle }: GroupCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workItem, ancestorNames, typeCounts } = group;
  const recordCount = typeCounts.reduce((total, { count }) => total + count, 0);
  return (
    <ListCard>
      <Touchable
        accessibilityHint={t('documents.list.openHint')}
        onPress={() =>
          navigation.navigate('QcDocument', {
            projectId: workItem.projectId,
            workItemId: workItem.id,
          })
        }
        className="gap-3 p-3.5"
      >
        <View className="flex-row items-center gap-3">
          <IconTile icon={FileText} />
          <View className="flex-1">
            <Text variant="cardTitle" numberOfLines={2}>
              {workItem.name}
            </Text>
            {ancestorNames.length > 0 && (
              <Text variant="secondary" numberOfLines={1}>
                {formatWorkItemPath(ancestorNames)}
              </Text>
            )}
            <Text variant="mono" numberOfLines={2}>
              {formatWorkItemStakes(workItem)}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="muted-foreground" />
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          {typeCounts.map(({ type, count }) => (
            <Chip
              key={type}
              tone={RECORD_TYPE_STYLES[type].tone}
              label={joinParts(t(`records.types.${type}.name`), String(count))}
            />
          ))}
        </View>
      </Touchable>
      <TextButton
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={
          isExpanded
            ? t('documents.list.hideRecords')
            : t('documents.list.showRecords', { count: recordCount })
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <GroupRecords key={workItem.id} workItemId={workItem.id} recordCount={recordCount} />
      )}
    </ListCard>
  );
}
