const WORK_START_HOUR = 7;
const WORK_END_HOUR = 18;
/** The latest working day of the demo data is at least this long. */
const MIN_ELAPSED_HOURS = 4;

export function addMinutes(time: Date, minuteCount: number): Date {
  return new Date(time.getTime() + minuteCount * 60_000);
}

/** Continues on the next morning when the sum is after working hours. */
export function addWorkingMinutes(time: Date, minuteCount: number): Date {
  const sum = addMinutes(time, minuteCount);
  const nightMinutes = (24 - WORK_END_HOUR + WORK_START_HOUR) * 60;
  return sum.getHours() < WORK_END_HOUR ? sum : addMinutes(sum, nightMinutes);
}

function getLocalTime(day: Date, dayOffset: number, hour: number, minute = 0): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + dayOffset, hour, minute);
}

/** Returns the end of the demo's history: a time in working hours that is not after `now`. */
function getHistoryEnd(now: Date): Date {
  if (now.getHours() < WORK_START_HOUR + MIN_ELAPSED_HOURS) {
    return getLocalTime(now, -1, WORK_END_HOUR);
  }
  return now.getHours() < WORK_END_HOUR ? now : getLocalTime(now, 0, WORK_END_HOUR);
}

const NOW = new Date();
const HISTORY_END = getHistoryEnd(NOW);

/** When `daysAgo` is 0, the time must be within MIN_ELAPSED_HOURS of WORK_START_HOUR. */
export function getPastTime(daysAgo: number, hour: number, minute = 0): Date {
  return getLocalTime(HISTORY_END, -daysAgo, hour, minute);
}

/** `hoursAgo` must not exceed MIN_ELAPSED_HOURS. */
export function getRecentTime(hoursAgo: number): Date {
  return addMinutes(HISTORY_END, -hoursAgo * 60);
}

/** Returns `hour` today, or tomorrow once it has passed. */
export function getUpcomingTime(hour: number): Date {
  return getLocalTime(NOW, NOW.getHours() < hour ? 0 : 1, hour);
}

/** Returns the last millisecond of the day that is `dayOffset` days after today. */
export function getEndOfDay(dayOffset: number): Date {
  return new Date(getLocalTime(NOW, dayOffset + 1, 0).getTime() - 1);
}

export function formatLocalDate(time: Date): string {
  return addMinutes(time, -time.getTimezoneOffset()).toISOString().slice(0, 10);
}
