import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { formatStake } from '../../../shared/domain/stakes';
import {
  formatElapsedTime,
  formatRelativeDateTime,
  formatRelativeDay,
} from '../../../shared/i18n/dateFormats';
import type { RecordSummary } from '../../../shared/infrastructure/database/schema';
import { Text } from '../../../shared/ui';
import { findRecordSummary, isOverdue, OverdueChip, RecordRow } from '../../records';
import type { RecordTodo } from '../domain/todoItems';

function describeTask(
  item: RecordTodo,
  record: RecordSummary,
  nowMs: number,
  t: TFunction,
): ReactElement | string {
  if (item.group === 'submitted' && record.requestedFor) {
    return (
      <Text variant="secondary" color="teal" className="font-semibold">
        {t('home.todo.actions.inspect')} · {formatRelativeDateTime(record.requestedFor, nowMs)}
      </Text>
    );
  }
  if (item.group === 'issued' && record.dueAt)
    return t('supervision.due', { day: formatRelativeDay(record.dueAt, nowMs) });
  const duration = formatElapsedTime(record.statusChangedAt, nowMs);
  return `${t(`home.todo.actions.${item.group}`)} · ${t('home.todo.waiting', { duration })}`;
}

/** Reads its own record, so that a long to-do list loads only the rows on screen. */
export function RecordTodoRow({ item, nowMs }: { item: RecordTodo; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const { data: record } = useLocalQuery(['todoRecord', item.id], database =>
    findRecordSummary(database, item.id),
  );
  if (!record) return <View className="h-16" />;
  return (
    <RecordRow
      record={record}
      subtitle={describeTask(item, record, nowMs, t)}
      trailing={
        isOverdue(record, nowMs) ? (
          <OverdueChip />
        ) : (
          <Text variant="mono">{formatStake(record.fromMeters, record.alignment)}</Text>
        )
      }
    />
  );
}
