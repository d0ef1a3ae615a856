import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../../shared/application/useNow';
import { useRefresh } from '../../../shared/application/useRefresh';
import { joinParts } from '../../../shared/domain/joinParts';
import { CardSegment, EmptyView, ScreenList, ScreenScrollView, Section } from '../../../shared/ui';
import type { TodoItem } from '../domain/todoItems';
import { useEmptyTodoNotice } from '../hooks/useEmptyTodoNotice';
import type { TodoData } from '../hooks/useTodoQuery';
import { SetupChecklist } from './SetupChecklist';
import { TodoRow } from './TodoRow';

export function TodoList({ todo }: { todo: TodoData }): ReactElement {
  const { t } = useTranslation();
  const emptyNotice = useEmptyTodoNotice(todo);
  const refresh = useRefresh();
  const nowMs = useNow();
  const { items, setupSteps } = todo;
  const getGroupTitle = (group: TodoItem['group']): string =>
    joinParts(
      t(`home.todo.groups.${group}`),
      String(items.filter(item => item.group === group).length),
    );

  if (items.length === 0) {
    return (
      <ScreenScrollView onRefresh={refresh}>
        {setupSteps.length > 0 ? (
          <SetupChecklist steps={setupSteps} />
        ) : (
          <EmptyView {...emptyNotice} />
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
            {isFirst && <Section title={getGroupTitle(item.group)} />}
            <CardSegment isFirst={isFirst} isLast={isLast}>
              <TodoRow item={item} nowMs={nowMs} />
            </CardSegment>
          </View>
        );
      }}
    />
  );
}
