import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Milestone from 'lucide-react-native/icons/milestone';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { preventLineBreaks } from '../../../shared/domain/preventLineBreaks';
import { formatStakeRange, getCompactAlignment } from '../../../shared/domain/stakes';
import {
  formatRelativeDateTime,
  formatRelativeDay,
  formatTime,
} from '../../../shared/i18n/dateFormats';
import {
  Card,
  type ColorName,
  FirstLineIcon,
  type IconSource,
  Text,
  type TextVariant,
} from '../../../shared/ui';
import { PhotoThumbnail } from '../../attachments';
import { formatWorkItemPath } from '../../work-items';
import type { RecordListEntry } from '../domain/listEntries';
import { formatTimeSpan, isOverdue } from '../domain/recordTimes';
import { OverdueChip, RecordStatusChip } from './RecordStatusChip';

interface CardLineProps {
  icon: IconSource;
  text: string;
  color?: ColorName;
  variant?: TextVariant;
}

function CardLine({
  icon,
  text,
  color = 'muted-foreground',
  variant = 'secondary',
}: CardLineProps): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <FirstLineIcon lineHeight={18} icon={icon} size={14} color={color} />
      <Text variant={variant} color={color} numberOfLines={3} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface ScheduleLineProps {
  entry: RecordListEntry;
  nowMs: number;
}

/** The time that matters for the type: a requested inspection, a due reply or a standby's span. */
function ScheduleLine({ entry, nowMs }: ScheduleLineProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestedFor, dueAt, occurredAt, endAt } = entry;
  if (requestedFor) {
    const text = t('inspections.requestedAt', {
      time: formatRelativeDateTime(requestedFor, nowMs),
    });
    return (
      <CardLine
        icon={CalendarClock}
        text={text}
        color={status === 'submitted' ? 'teal' : undefined}
      />
    );
  }
  if (dueAt && (status === 'issued' || status === 'draft')) {
    const text = t('supervision.due', { day: formatRelativeDay(dueAt, nowMs) });
    return (
      <CardLine
        icon={CalendarClock}
        text={text}
        color={isOverdue(entry, nowMs) ? 'red' : undefined}
      />
    );
  }
  if (endAt && endAt > occurredAt) {
    const duration = preventLineBreaks(formatTimeSpan(occurredAt, endAt));
    const text = `${formatTime(occurredAt)} – ${formatTime(endAt)} · ${duration}`;
    return <CardLine icon={Clock} text={text} />;
  }
  return null;
}

export function RecordCard({
  entry,
  nowMs,
  onPress,
}: ScheduleLineProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  // The unit and the record's own work item fit on one line; a sub-unit between them does not.
  const pathEnds = entry.workItemPath.filter(
    (_name, index, path) => index === 0 || index === path.length - 1,
  );
  const stakeText = formatStakeRange(entry, getCompactAlignment(entry.alignment));
  return (
    <Card onPress={onPress} className="gap-1.5">
      <View className="-mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="secondary">
          {entry.serialNo ? (
            <>
              <Text variant="mono">{entry.serialNo}</Text>
              {' · '}
            </>
          ) : null}
          {formatRelativeDay(entry.occurredAt, nowMs)}
        </Text>
        <View className="shrink flex-row flex-wrap gap-1.5">
          <RecordStatusChip
            type={entry.type}
            status={entry.status}
            outboxState={entry.outboxState}
          />
          {isOverdue(entry, nowMs) && <OverdueChip />}
        </View>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {entry.title.trim() || t('records.untitled')}
          </Text>
          {pathEnds.length > 0 && (
            <Text variant="secondary" numberOfLines={2}>
              {formatWorkItemPath(pathEnds)}
            </Text>
          )}
          {stakeText !== '' && <CardLine icon={Milestone} variant="mono" text={stakeText} />}
          {entry.teamName !== '' && <CardLine icon={UsersRound} text={entry.teamName} />}
          <ScheduleLine entry={entry} nowMs={nowMs} />
          {entry.hasDraft && entry.status !== 'draft' && (
            <CardLine icon={Pencil} color="amber" text={t('records.list.unsentChanges')} />
          )}
        </View>
        {entry.coverPhotoId !== null && <PhotoThumbnail photoId={entry.coverPhotoId} />}
      </View>
    </Card>
  );
}
