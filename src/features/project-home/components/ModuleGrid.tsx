import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CountBadge,
  formatBadgeCount,
  IconTile,
  Section,
  Text,
  Touchable,
  useWindowLayout,
} from '../../../shared/ui';
import { countModuleItems, type ModuleKey, type TodoItem } from '../domain/todoItems';
import { useModuleLink } from '../hooks/useModuleLink';
import { MODULE_STYLES } from './moduleStyles';

const MODULES = Object.keys(MODULE_STYLES) as ModuleKey[];
const CORE_MODULE_COUNT = 3;
const COLUMN_CLASS_NAMES = { 2: 'w-1/2', 3: 'w-1/3', 4: 'w-1/4' };
const MIN_WIDTH_FOR_THREE_COLUMNS = 240;
const MIN_WIDTH_FOR_FOUR_COLUMNS = 350;

/** Returns as many columns as split no word of a label. */
function getColumnCount(scaledWidth: number): 2 | 3 | 4 {
  if (scaledWidth >= MIN_WIDTH_FOR_FOUR_COLUMNS) return 4;
  return scaledWidth >= MIN_WIDTH_FOR_THREE_COLUMNS ? 3 : 2;
}

interface ModuleTileProps {
  module: ModuleKey;
  todoItems: TodoItem[];
  isCore?: boolean;
  className: string;
}

function ModuleTile({
  module,
  todoItems,
  isCore = false,
  className,
}: ModuleTileProps): ReactElement {
  const { t } = useTranslation();
  const { label, onPress } = useModuleLink(module);
  const count = countModuleItems(todoItems, module);
  return (
    <Touchable
      aria-label={t('home.modules.label', { name: label, badgeText: formatBadgeCount(count) })}
      onPress={onPress}
      // Reversed, so that the name precedes the badge in reading order.
      className={`flex-col-reverse justify-end gap-1.5 ${className}`}
    >
      <Text variant={isCore ? 'captionStrong' : 'caption'} className={isCore ? '' : 'text-center'}>
        {label}
      </Text>
      <View>
        <IconTile {...MODULE_STYLES[module]} />
        <View className="absolute -top-2 left-7 w-14 items-start">
          <CountBadge count={count} />
        </View>
      </View>
    </Touchable>
  );
}

export function ModuleGrid({ todoItems }: { todoItems: TodoItem[] }): ReactElement {
  const { t } = useTranslation();
  const columnCount = getColumnCount(useWindowLayout().scaledWidth);
  return (
    <Section title={t('home.modules.section')}>
      <View className="flex-row flex-wrap gap-2">
        {MODULES.slice(0, CORE_MODULE_COUNT).map(module => (
          <ModuleTile
            key={module}
            isCore
            module={module}
            todoItems={todoItems}
            className={`grow items-start rounded-card border border-border bg-card pb-3 pl-3 pr-2 pt-3.5 ${columnCount === 2 ? 'basis-1/3' : 'basis-1/4'}`}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-y-4 rounded-card border border-border bg-card px-1.5 pb-3.5 pt-5">
        {MODULES.slice(CORE_MODULE_COUNT).map(module => (
          <ModuleTile
            key={module}
            module={module}
            todoItems={todoItems}
            className={`items-center px-0.5 ${COLUMN_CLASS_NAMES[columnCount]}`}
          />
        ))}
      </View>
    </Section>
  );
}
