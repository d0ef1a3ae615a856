import dayjs from 'dayjs';
import { t } from 'i18next';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../../shared/application/useNow';
import { useWorkspace } from '../../../../shared/application/workspaceContext';
import { formatTime } from '../../../../shared/i18n/dateFormats';
import { Button, Card, IconTile, Text } from '../../../../shared/ui';
import type { SetFieldValue } from '../../components/editor/EditorForm';
import type { ExtraValues } from '../../domain/recordForm';
import { formatTimeSpan } from '../../domain/recordTimes';

type StandbySpan = Pick<ExtraValues, 'startAt' | 'endAt'>;

interface TimerText {
  title: string;
  subtitle: string;
  note?: string;
}

function describeSpan({ startAt, endAt }: StandbySpan, nowMs: number): TimerText {
  if (startAt === null) {
    return { title: t('supervision.notStarted'), subtitle: t('supervision.notStartedHint') };
  }
  const startMs = Date.parse(startAt);
  const endMs = endAt === null ? Math.max(nowMs, startMs) : Date.parse(endAt);
  const subtitle =
    endAt === null
      ? t('supervision.since', { time: formatTime(startAt) })
      : `${formatTime(startAt)} – ${formatTime(endAt)}`;
  if (endMs < startMs) return { title: t('supervision.errors.endBeforeStart'), subtitle };

  const duration = formatTimeSpan(startAt, endMs);
  return {
    title: t(endAt === null ? 'supervision.running' : 'supervision.lasted', { duration }),
    subtitle,
    note: dayjs(startMs).isSame(endMs, 'day') ? undefined : t('supervision.crossesMidnight'),
  };
}

/** Each button sets its time once, so a stray tap replaces nothing. The fields correct a time. */
export const StandbyTimer = memo(function StandbyTimer({
  setFieldValue,
  ...span
}: StandbySpan & { setFieldValue: SetFieldValue }): ReactElement {
  const { serverClock } = useWorkspace();
  const { title, subtitle, note } = describeSpan(span, useNow());
  const canStart = span.startAt === null;
  const canEnd = !canStart && span.endAt === null;

  const renderButton = (boundary: 'start' | 'end', isEnabled: boolean): ReactElement => (
    <Button
      className="flex-1"
      variant={isEnabled ? 'primary' : 'secondary'}
      label={t(`supervision.${boundary}Now`)}
      isDisabled={!isEnabled}
      onPress={() => setFieldValue(`extra.${boundary}At`, serverClock.getTimestamp())}
    />
  );

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Timer} tone={canStart ? 'gray' : 'violet'} />
        <View className="flex-1">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </View>
      {note !== undefined && <Text variant="secondary">{note}</Text>}
      {(canStart || canEnd) && (
        <View className="flex-row gap-2.5">
          {renderButton('start', canStart)}
          {renderButton('end', canEnd)}
        </View>
      )}
    </Card>
  );
});
