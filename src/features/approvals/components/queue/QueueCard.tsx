import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCompactStake } from '../../../../shared/domain/stakes';
import { formatElapsedTime, formatRelativeDateTime } from '../../../../shared/i18n/dateFormats';
import { Card, Chip, Icon, Text } from '../../../../shared/ui';
import { PhotoThumbnail } from '../../../attachments';
import { RECORD_TYPE_STYLES, useRecordOpening } from '../../../records';
import type { QueueEntry } from '../../infrastructure/queueQueries';

/** A record that has waited this long is marked. */
const LONG_WAIT_MS = 48 * 3_600_000;

export function QueueCard({ entry, nowMs }: { entry: QueueEntry; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const openRecord = useRecordOpening();
  const { type, statusChangedAt, requestedFor } = entry;
  const typeStyle = RECORD_TYPE_STYLES[type];

  return (
    <Card onPress={() => openRecord(entry.id)} className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={typeStyle.icon} size={15} color={typeStyle.tone} />
        <Text variant="captionStrong" color={typeStyle.tone} numberOfLines={1} className="flex-1">
          {t(`records.types.${type}.name`)}
        </Text>
        <Text variant="mono">{entry.serialNo}</Text>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {entry.title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            <Text variant="mono">{formatCompactStake(entry.fromMeters, entry.alignment)}</Text>
            {entry.submitterName !== '' && ` · ${entry.submitterName}`}
          </Text>
          <View className="flex-row flex-wrap gap-1.5 pt-2">
            <Chip
              icon={Clock}
              tone={nowMs - Date.parse(statusChangedAt) >= LONG_WAIT_MS ? 'amber' : 'gray'}
              label={t('approvals.queue.waiting', {
                duration: formatElapsedTime(statusChangedAt, nowMs),
              })}
            />
            {entry.returnCount > 0 && (
              <Chip icon={Repeat2} tone="blue" label={t('approvals.queue.resubmitted')} />
            )}
          </View>
        </View>
        {entry.coverPhotoId !== null && <PhotoThumbnail photoId={entry.coverPhotoId} />}
      </View>
      {requestedFor !== null && (
        <View className="items-start">
          <Chip
            icon={CalendarClock}
            tone="teal"
            label={t('inspections.requestedAt', {
              time: formatRelativeDateTime(requestedFor, nowMs),
            })}
          />
        </View>
      )}
    </Card>
  );
}
