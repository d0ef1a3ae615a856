import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { joinParts } from '../../../shared/domain/joinParts';
import { preventLineBreaks } from '../../../shared/domain/preventLineBreaks';
import { formatCompactStake } from '../../../shared/domain/stakes';
import {
  formatElapsedTime,
  formatRelativeDateTime,
  formatRelativeDay,
} from '../../../shared/i18n/dateFormats';
import type { RecordSummary } from '../../../shared/infrastructure/database/schema';
import { Icon, Text, useWindowLayout } from '../../../shared/ui';
import { findRecordSummary, isOverdue, OVERDUE_STYLE, OverdueChip, RecordRow } from '../../records';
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
  const waitingText = preventLineBreaks(t('home.todo.waiting', { duration }));
  return joinParts(t(`home.todo.actions.${item.group}`), waitingText);
}

/** Reads its own record, so that a long to-do list loads only the rows on screen. */
export function RecordTodoRow({ item, nowMs }: { item: RecordTodo; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const { data: record } = useLocalQuery(['todoRecord', item.id], database =>
    findRecordSummary(database, item.id),
  );
  if (!record) return <View className="h-16" />;
  const task = describeTask(item, record, nowMs, t);

  if (!isOverdue(record, nowMs)) {
    const stake = (
      <Text variant="mono">{formatCompactStake(record.fromMeters, record.alignment)}</Text>
    );
    return <RecordRow record={record} subtitle={task} trailing={isNarrow ? undefined : stake} />;
  }
  if (!isNarrow) return <RecordRow record={record} subtitle={task} trailing={<OverdueChip />} />;
  return (
    <RecordRow
      record={record}
      subtitle={
        <>
          <Text variant="secondary" color={OVERDUE_STYLE.tone} className="font-semibold">
            {`${t('records.overdue')}\n`}
          </Text>
          {task}
        </>
      }
      trailing={<Icon icon={OVERDUE_STYLE.icon} size={18} color={OVERDUE_STYLE.tone} />}
    />
  );
}
