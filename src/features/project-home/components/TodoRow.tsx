import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { IconTile, ListRow, OUTBOX_STATE_STYLES } from '../../../shared/ui';
import { getLocalDate } from '../../supervision-log';
import type { TodoItem } from '../domain/todoItems';
import { MODULE_STYLES } from './moduleStyles';
import { RecordTodoRow } from './RecordTodoRow';

export function TodoRow({ item, nowMs }: { item: TodoItem; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;

  if (item.group === 'refused') {
    return (
      <ListRow
        leading={<IconTile {...OUTBOX_STATE_STYLES[item.state]} />}
        title={item.title}
        subtitle={t(`sync.states.${item.state}`)}
        onPress={() => navigation.navigate('OutboxItem', { itemId: item.id })}
      />
    );
  }
  if (item.group === 'log') {
    return (
      <ListRow
        leading={<IconTile {...MODULE_STYLES.log} />}
        title={t('home.todo.logTitle')}
        subtitle={t('home.todo.logHint')}
        onPress={() => navigation.navigate('LogEditor', { projectId, date: getLocalDate(nowMs) })}
      />
    );
  }
  return <RecordTodoRow item={item} nowMs={nowMs} />;
}
