import dayjs from 'dayjs';
import { t } from 'i18next';

import type { QualityRecord } from '../../../shared/domain/models';
import { MINUTES_PER_HOUR } from '../../../shared/domain/timeUnits';

export function isOverdue(
  { status, dueAt }: Pick<QualityRecord, 'status' | 'dueAt'>,
  nowMs: number,
): boolean {
  return status === 'issued' && dueAt !== null && Date.parse(dueAt) < nowMs;
}

/** A due date ends with that day in the issuer's time zone. */
export function getDueAt(day: dayjs.ConfigType): string {
  return dayjs(day).endOf('day').toISOString();
}

/** `3 h 40 min`. Seconds are ignored, so the result agrees with the two times as they are shown. */
export function formatTimeSpan(startAt: string, endAt: string | number): string {
  const totalMinutes = dayjs(endAt).diff(dayjs(startAt).startOf('minute'), 'minute');
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const hoursText = t('dates.hours', { count: hours });
  const minutesText = t('dates.minutes', { count: minutes });
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
