import dayjs from 'dayjs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../../../shared/application/useNow';
import { DateTimeField, Pill } from '../../../../shared/ui';
import type { FieldBinding } from '../../components/editor/EditorForm';

export const RequestedTimeField = memo(function RequestedTimeField({
  path,
  setFieldValue,
  ...fieldProps
}: FieldBinding<string | null>): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const hasValue = fieldProps.value !== null;
  // Compared by day, because a time earlier today means that the work is ready now.
  const isPast = hasValue && dayjs(fieldProps.value).isBefore(nowMs, 'day');
  return (
    <View className="gap-1">
      <DateTimeField
        {...fieldProps}
        mode="datetime"
        label={t('inspections.requestedFor')}
        hint={t('inspections.requestedForHint')}
        warning={isPast ? t('inspections.pastRequestedFor') : undefined}
        onChange={timestamp => setFieldValue(path, timestamp)}
      />
      {hasValue && (
        <View className="flex-row">
          <Pill
            label={t('inspections.clearRequestedFor')}
            onPress={() => setFieldValue(path, null)}
          />
        </View>
      )}
    </View>
  );
});
