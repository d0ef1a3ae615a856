import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFullDateTime, formatTime } from '../../../shared/i18n/dateFormats';
import { Avatar, Card, Chip, OutboxStateChip, Text } from '../../../shared/ui';
import { getLocalDate } from '../domain/logDates';
import { LOG_TEXT_KEYS } from '../domain/logForm';
import { formatConditions } from '../domain/weather';
import type { LocalLogEntry } from '../infrastructure/entryQueries';
import { getWeatherIcon } from './weatherIcons';

export function LogEntryCard({ entry }: { entry: LocalLogEntry }): ReactElement {
  const { t } = useTranslation();
  const conditions = formatConditions(entry);
  const isUpdatedSameDay = getLocalDate(entry.updatedAt) === entry.date;
  const time = isUpdatedSameDay ? formatTime(entry.updatedAt) : formatFullDateTime(entry.updatedAt);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full flex-row items-center gap-3">
          <Avatar name={entry.authorName} />
          <View className="shrink">
            <Text variant="rowTitle" numberOfLines={2}>
              {entry.authorName}
            </Text>
            <Text variant="secondary">{t('log.updated', { time })}</Text>
          </View>
        </View>
        {conditions !== '' && (
          <Chip tone="blue" icon={getWeatherIcon(entry.weather)} label={conditions} />
        )}
        {entry.outboxState && <OutboxStateChip state={entry.outboxState} />}
      </View>
      {LOG_TEXT_KEYS.filter(key => entry[key] !== '').map(key => (
        <View key={key} className="gap-1">
          {key !== 'activities' && <Text variant="section">{t(`log.fields.${key}`)}</Text>}
          <Text selectable variant="note">
            {entry[key]}
          </Text>
        </View>
      ))}
    </Card>
  );
}
