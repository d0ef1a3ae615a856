import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useNow } from '../../../shared/application/useNow';
import { IconTile, ListCard, ListRow, Section } from '../../../shared/ui';
import { useEmptyTodoNotice } from '../hooks/useEmptyTodoNotice';
import type { TodoData } from '../hooks/useTodoQuery';
import { TodoRow } from './TodoRow';

const PREVIEW_ITEM_COUNT = 3;

export function TodoPreview({ todo }: { todo: TodoData }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const { icon, tone, title, hint } = useEmptyTodoNotice(todo);
  const nowMs = useNow();
  const { items } = todo;
  const seeAllAction = {
    label: t('home.todo.seeAll', { count: items.length }),
    onPress: () => navigation.navigate('ProjectTabs', { projectId, screen: 'Todo' }),
  };
  return (
    <Section
      title={t('home.todo.section')}
      action={items.length > PREVIEW_ITEM_COUNT ? seeAllAction : undefined}
    >
      <ListCard>
        {items.slice(0, PREVIEW_ITEM_COUNT).map(item => (
          <TodoRow key={item.id} item={item} nowMs={nowMs} />
        ))}
        {items.length === 0 && (
          <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={hint} />
        )}
      </ListCard>
    </Section>
  );
}
