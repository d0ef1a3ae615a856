import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable, type TouchableProps } from '../../../shared/ui';
import { formatWorkItemPath, formatWorkItemStakes } from '../domain/workItemText';
import type { WorkItemEntry } from '../domain/workItemTree';

const INDENT_WIDTH = 14;
export const NAME_VARIANTS = {
  unit: 'cardTitle',
  subunit: 'rowTitle',
  item: 'bodyMedium',
} as const;

interface WorkItemRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  entry: WorkItemEntry;
  hasPath: boolean;
  trailing: ReactNode;
  onPress: () => void;
  /** Given for a row of the tree, which has a column for the expand button. */
  onExpandedChange?: (id: string, isExpanded: boolean) => void;
  /** Shown below the stakes. */
  children?: ReactNode;
}

export function WorkItemRow({
  entry: { workItem, ancestorNames, depth, hasChildren, isExpanded },
  hasPath,
  trailing,
  onPress,
  onExpandedChange,
  children,
  ...accessibilityProps
}: WorkItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, code, level, archived } = workItem;
  return (
    <View className="flex-row" style={{ paddingLeft: depth * INDENT_WIDTH }}>
      <View className={onExpandedChange ? 'w-touch justify-center' : 'w-3.5'}>
        {onExpandedChange && hasChildren && (
          <IconButton
            icon={isExpanded ? ChevronDown : ChevronRight}
            iconSize={18}
            color="muted-foreground"
            label={t(isExpanded ? 'workItems.collapse' : 'workItems.expand', { name })}
            onPress={() => onExpandedChange(id, !isExpanded)}
          />
        )}
      </View>
      <Touchable
        {...accessibilityProps}
        onPress={() => onPress()}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2.5 pr-3.5"
      >
        <View className="flex-1 gap-px">
          <Text
            variant={NAME_VARIANTS[level]}
            color={archived ? 'muted-foreground' : 'foreground'}
            numberOfLines={2}
          >
            {name}
          </Text>
          {hasPath && ancestorNames.length > 0 && (
            <Text variant="secondary" numberOfLines={1}>
              {formatWorkItemPath(ancestorNames)}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-x-2">
            {code !== '' && (
              <Text variant="mono" color={archived ? 'muted-foreground' : 'blue'} numberOfLines={1}>
                {code}
              </Text>
            )}
            <Text variant="mono" numberOfLines={2}>
              {formatWorkItemStakes(workItem)}
            </Text>
          </View>
          {children}
        </View>
        {trailing}
      </Touchable>
    </View>
  );
}
