import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { QueryView, Screen, ScreenHeader, SyncBanner } from '../../../shared/ui';
import { TodoList } from '../components/TodoList';
import { useTodoQuery } from '../hooks/useTodoQuery';

export function TodoScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const query = useTodoQuery();
  const count = query.data?.items.length ?? 0;
  return (
    <Screen>
      <ScreenHeader
        variant="page"
        title={t('home.todo.title')}
        subtitle={count > 0 ? t('home.projectList.waiting', { count }) : project.name}
      />
      <SyncBanner />
      <QueryView query={query}>{todo => <TodoList todo={todo} />}</QueryView>
    </Screen>
  );
}
