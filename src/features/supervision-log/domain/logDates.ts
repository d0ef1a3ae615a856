import dayjs from 'dayjs';
import { t } from 'i18next';

import { MS_PER_DAY, MS_PER_MINUTE } from '../../../shared/domain/timeUnits';

// A `date` is `YYYY-MM-DD` and a `month` is `YYYY-MM`. Neither passes through UTC.

const DAYS_PER_WEEK = 7;

/** ISO timestamps. `endAt` is exclusive. */
export interface TimeRange {
  startAt: string;
  endAt: string;
}

export function getLocalDate(time: dayjs.ConfigType): string {
  return dayjs(time).format('YYYY-MM-DD');
}

export function getMonth(date: string): string {
  return dayjs(date).format('YYYY-MM');
}

/** Returns the same day of another month, but no date after `today`. */
export function addMonths(date: string, monthCount: number, today: string): string {
  const shiftedDate = getLocalDate(dayjs(date).add(monthCount, 'month'));
  return shiftedDate > today ? today : shiftedDate;
}

/** Returns weeks from Monday to Sunday, with null for the days of adjacent months. */
export function listMonthWeeks(month: string): (string | null)[][] {
  const firstDay = dayjs(`${month}-01`);
  const leadingDayCount = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + firstDay.daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = firstDay.add(weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount, 'day');
      return day.isSame(firstDay, 'month') ? getLocalDate(day) : null;
    }),
  );
}

/** Returns the phone's offset at noon, which no daylight saving transition makes ambiguous. */
export function getUtcOffsetMinutes(date: string): number {
  return dayjs(`${date}T12:00`).utcOffset();
}

export function getDayRange(date: string, utcOffsetMinutes: number): TimeRange {
  const startMs = Date.parse(`${date}T00:00:00Z`) - utcOffsetMinutes * MS_PER_MINUTE;
  return {
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + MS_PER_DAY).toISOString(),
  };
}

/** `14:40` at `utcOffsetMinutes`, or `8 Jan, 22:00` when that is not on `date`. */
export function formatLogTime(timestamp: string, date: string, utcOffsetMinutes: number): string {
  const shifted = new Date(Date.parse(timestamp) + utcOffsetMinutes * MS_PER_MINUTE).toISOString();
  const localDate = shifted.slice(0, 10);
  const time = shifted.slice(11, 16);
  if (localDate === date) return time;
  const day = dayjs(localDate).format(t('dates.patterns.dayMonth'));
  return t('dates.dayAndTime', { day, time });
}

/** `Saturday 9 January` */
export function formatLogDay(date: string): string {
  return dayjs(date).format(t('log.calendar.dayPattern'));
}

/** `January 2027` */
export function formatLogMonth(month: string): string {
  return dayjs(`${month}-01`).format(t('log.calendar.monthPattern'));
}
