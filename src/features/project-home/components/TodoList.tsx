import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useNow } from '../../../shared/application/useNow';
import { useRefresh } from '../../../shared/application/useRefresh';
import { CardSegment, EmptyView, ScreenList, ScreenScrollView, Section } from '../../../shared/ui';
import type { TodoData } from '../hooks/useTodoQuery';
import { SetupChecklist } from './SetupChecklist';
import { TodoRow } from './TodoRow';

export function TodoList({ items, setupSteps }: TodoData): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentProject();
  const refresh = useRefresh();
  const nowMs = useNow();

  if (items.length === 0) {
    return (
      <ScreenScrollView onRefresh={refresh}>
        {setupSteps.length > 0 ? (
          <SetupChecklist steps={setupSteps} />
        ) : (
          <EmptyView
            icon={CheckCheck}
            tone="green"
            title={t('home.todo.emptyTitle')}
            hint={t(`home.todo.emptyHint.${role}`)}
          />
        )}
      </ScreenScrollView>
    );
  }

  return (
    <ScreenList
      data={items}
      hasGaps={false}
      onRefresh={refresh}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => {
        const isFirst = items[index - 1]?.group !== item.group;
        const isLast = items[index + 1]?.group !== item.group;
        return (
          <View className={isLast ? 'pb-3' : ''}>
            {isFirst && (
              <Section
                title={`${t(`home.todo.groups.${item.group}`)} · ${items.filter(({ group }) => group === item.group).length}`}
              />
            )}
            <CardSegment isFirst={isFirst} isLast={isLast}>
              <TodoRow item={item} nowMs={nowMs} />
            </CardSegment>
          </View>
        );
      }}
    />
  );
}
