import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useNow } from '../../../shared/application/useNow';
import { IconTile, ListCard, ListRow, Section } from '../../../shared/ui';
import type { TodoItem } from '../domain/todoItems';
import { TodoRow } from './TodoRow';

const PREVIEW_ITEM_COUNT = 3;

export function TodoPreview({ items }: { items: TodoItem[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId, role } = useCurrentProject();
  const nowMs = useNow();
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
          <ListRow
            leading={<IconTile icon={CheckCheck} tone="green" />}
            title={t('home.todo.emptyTitle')}
            subtitle={t(`home.todo.emptyHint.${role}`)}
          />
        )}
      </ListCard>
    </Section>
  );
}
