import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '../../../shared/ui';

const DEFAULT_INITIAL_COUNT = 20;

interface ExpandableListProps<Item> {
  items: Item[];
  initialCount?: number;
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders the start of a long list inside a scroll view, and the rest on request. */
export function ExpandableList<Item>({
  items,
  initialCount = DEFAULT_INITIAL_COUNT,
  children,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes as much room as the one row that it would hide.
  const isComplete = isExpanded || items.length <= initialCount + 1;

  return (
    <View>
      {children(isComplete ? items : items.slice(0, initialCount))}
      {!isComplete && (
        <TextButton
          icon={ChevronDown}
          label={t('approvals.detail.showAll', { totalCount: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
