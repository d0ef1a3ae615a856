import dayjs from 'dayjs';
import { t } from 'i18next';

import { HOURS_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../domain/timeUnits';

/** An ISO timestamp, a `YYYY-MM-DD` date or milliseconds. It is shown in the phone's time zone. */
type DateInput = string | number;

/** `14:40` */
export function formatTime(input: DateInput): string {
  return dayjs(input).format('HH:mm');
}

/** `8 Jan 2027` */
export function formatFullDate(input: DateInput): string {
  return dayjs(input).format(t('dates.patterns.dayMonthYear'));
}

/** `8 Jan 2027, 09:30` */
export function formatFullDateTime(input: DateInput): string {
  return t('dates.dayAndTime', { day: formatFullDate(input), time: formatTime(input) });
}

/** `Today`, `Yesterday`, `Tomorrow`, `6 Jan` or, in another year, `21 Dec 2026` */
export function formatRelativeDay(input: DateInput, nowMs: number): string {
  const date = dayjs(input);
  const now = dayjs(nowMs);
  if (date.isSame(now, 'day')) return t('dates.today');
  if (date.isSame(now.subtract(1, 'day'), 'day')) return t('dates.yesterday');
  if (date.isSame(now.add(1, 'day'), 'day')) return t('dates.tomorrow');
  return date.isSame(now, 'year')
    ? date.format(t('dates.patterns.dayMonth'))
    : formatFullDate(input);
}

/** `Yesterday, 14:40` */
export function formatRelativeDateTime(input: DateInput, nowMs: number): string {
  return t('dates.dayAndTime', { day: formatRelativeDay(input, nowMs), time: formatTime(input) });
}

/** The time since `input` in its largest whole unit: `12 min`, `5 h` or `3 days`. */
export function formatElapsedTime(input: DateInput, nowMs: number): string {
  const minutes = Math.max(Math.floor((nowMs - dayjs(input).valueOf()) / MS_PER_MINUTE), 1);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  if (hours === 0) return t('dates.minutes', { count: minutes });
  if (hours < HOURS_PER_DAY) return t('dates.hours', { count: hours });
  return t('dates.days', { count: Math.floor(hours / HOURS_PER_DAY) });
}
