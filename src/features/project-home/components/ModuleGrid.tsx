import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CountBadge, IconTile, Section, Text, Touchable } from '../../../shared/ui';
import { countModuleItems, type ModuleKey, type TodoItem } from '../domain/todoItems';
import { useModuleLink } from '../hooks/useModuleLink';
import { MODULE_STYLES } from './moduleStyles';

const MODULES = Object.keys(MODULE_STYLES) as ModuleKey[];
const CORE_MODULE_COUNT = 3;
const MIN_WIDTH_FOR_FOUR_COLUMNS = 350;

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
      aria-label={t('home.modules.label', { name: label, count })}
      onPress={onPress}
      className={`gap-1.5 ${className}`}
    >
      <View>
        <IconTile {...MODULE_STYLES[module]} />
        <View className="absolute -right-2.5 -top-2">
          <CountBadge count={count} />
        </View>
      </View>
      <Text variant={isCore ? 'captionStrong' : 'caption'} className={isCore ? '' : 'text-center'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ModuleGrid({ todoItems }: { todoItems: TodoItem[] }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnClassName = width / fontScale >= MIN_WIDTH_FOR_FOUR_COLUMNS ? 'w-1/4' : 'w-1/3';
  return (
    <Section title={t('home.modules.section')}>
      <View className="flex-row gap-2">
        {MODULES.slice(0, CORE_MODULE_COUNT).map(module => (
          <ModuleTile
            key={module}
            isCore
            module={module}
            todoItems={todoItems}
            className="flex-1 items-start rounded-card border border-border bg-card pb-3 pl-3 pr-2 pt-3.5"
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-y-4 rounded-card border border-border bg-card px-1.5 pb-3.5 pt-5">
        {MODULES.slice(CORE_MODULE_COUNT).map(module => (
          <ModuleTile
            key={module}
            module={module}
            todoItems={todoItems}
            className={`items-center px-0.5 ${columnClassName}`}
          />
        ))}
      </View>
    </Section>
  );
}
