import dayjs from 'dayjs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../../../shared/application/useNow';
import { DateTimeField, Pill } from '../../../../shared/ui';
import type { FieldBinding } from '../../components/editor/EditorForm';
import { getDueAt, isOverdue } from '../../domain/recordTimes';

const SHORTCUT_DAY_COUNTS = [1, 3, 7];

export const DueDateField = memo(function DueDateField({
  path,
  value,
  setFieldValue,
}: FieldBinding<string | null>): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const isPast = isOverdue({ status: 'issued', dueAt: value }, nowMs);
  return (
    <View className="gap-1">
      <DateTimeField
        mode="date"
        label={t('supervision.dueAt')}
        placeholder={t('supervision.noDueDate')}
        warning={isPast ? t('supervision.pastDueDate') : undefined}
        value={value}
        onChange={timestamp => setFieldValue(path, getDueAt(timestamp))}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {SHORTCUT_DAY_COUNTS.map(dayCount => {
          const dueAt = getDueAt(dayjs(nowMs).add(dayCount, 'day'));
          const label = dayCount === 1 ? t('dates.tomorrow') : t('dates.days', { count: dayCount });
          return (
            <Pill
              key={dayCount}
              label={label}
              isSelected={value === dueAt}
              onPress={() => setFieldValue(path, dueAt)}
            />
          );
        })}
        {value !== null && (
          <Pill label={t('supervision.clearDueDate')} onPress={() => setFieldValue(path, null)} />
        )}
      </View>
    </View>
  );
});
