import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../../../shared/domain/joinParts';
import { Chip, FirstLineIcon, Text } from '../../../../shared/ui';
import type { ImportNode } from '../../domain/importPreview';
import { formatWorkItemPath, formatWorkItemStakes } from '../../domain/workItemText';
import { NAME_VARIANTS } from '../WorkItemRow';

interface ImportNodeRowProps {
  node: ImportNode;
  ancestorNames: string[];
  /** Replaces the indentation, for a list that omits some parents. */
  hasPath: boolean;
}

export function ImportNodeRow({ node, ancestorNames, hasPath }: ImportNodeRowProps): ReactElement {
  const { t } = useTranslation();
  const rowLabel = t('workItemImport.preview.row', { rowNumber: node.rowNumber });
  const path = hasPath ? formatWorkItemPath(ancestorNames) : '';
  return (
    <View accessible className="flex-row px-3.5">
      {!hasPath &&
        ancestorNames.map((_name, depth) => (
          <View key={depth} className="ml-1 w-3 border-l border-border" />
        ))}
      <View className="flex-1 gap-px py-2.5">
        <View className="flex-row items-center gap-2">
          <Text
            variant={NAME_VARIANTS[node.level]}
            color={node.isNew ? 'foreground' : 'muted-foreground'}
            className="flex-1"
          >
            {node.name}
          </Text>
          {node.isNew ? (
            <Chip icon={Plus} tone="green" label={t('workItemImport.preview.new')} />
          ) : (
            <Chip icon={Check} label={t('workItemImport.preview.existing')} />
          )}
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          {node.code !== '' && (
            <Text variant="mono" color="blue">
              {node.code}
            </Text>
          )}
          <Text variant="mono">{formatWorkItemStakes(node)}</Text>
        </View>
        <Text variant="secondary">{joinParts(rowLabel, path, node.workProcess)}</Text>
        {node.adjustments.map(({ code, value }, index) => (
          <View key={index} className="flex-row gap-1.5 pt-0.5">
            <FirstLineIcon icon={CornerDownRight} size={15} color="amber" lineHeight={18} />
            <Text variant="secondary" color="amber" className="flex-1">
              {t(`workItemImport.adjustments.${code}`, { value })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
