import { formatStake } from '../../../src/stakes.js';
import { formatLocalDate, getEndOfDay } from './calendar.js';
import type { LogEntryPlan, RecordPlan } from './plans.js';
import { expandTemplate, generateInteger, pickText } from './random.js';

const LOGGED_DAY_COUNT = 34;
const DAYS_OFF_AGO = [9, 16, 23, 30];
const MAX_LINE_COUNT = 3;
const MEAN_TEMPERATURES_C = [11, 12, 16, 20, 24, 27, 29, 29, 25, 20, 16, 12];

function describeActivity({ title, description, range, workItem }: RecordPlan): string {
  const [fromMeters] = range ?? workItem.range;
  return `${title} (${workItem.alignment ?? ''}${formatStake(fromMeters)}). ${description}`;
}

function listProblems(record: RecordPlan): { problem: string; action: string }[] {
  if (record.content.type === 'instruction') {
    return [{ problem: record.description, action: `Issued the instruction “${record.title}”.` }];
  }
  const [decision] = record.laterActions ?? [];
  if (!decision || decision.action === 'approve') {
    return [];
  }
  const outcome = decision.action === 'reject' ? 'rejected' : 'returned for correction';
  return [
    { problem: `${record.title}: ${decision.comment}`, action: `${record.title} ${outcome}.` },
  ];
}

function planLogEntry(day: Date, records: RecordPlan[]): LogEntryPlan {
  const date = formatLocalDate(day);
  const dayRecords = records.filter(record => formatLocalDate(record.occurredAt) === date);
  const problems = dayRecords.flatMap(listProblems).slice(0, MAX_LINE_COUNT);
  const isWorkingDay = dayRecords.length > 0;
  const summary = isWorkingDay
    ? expandTemplate('{86-140} workers and {22-38} machines on site.')
    : 'Rain stopped earthworks and paving. Checked temporary drainage and reviewed test reports.';
  const activities = dayRecords
    .filter(record => record.content.type !== 'instruction')
    .slice(0, MAX_LINE_COUNT)
    .map(describeActivity);

  return {
    date,
    utcOffsetMinutes: -day.getTimezoneOffset(),
    weather: isWorkingDay
      ? pickText(['sunny', 'sunny', 'sunny', 'cloudy', 'cloudy', 'overcast', 'fog', 'windy'])
      : 'rain',
    temperatureC: (MEAN_TEMPERATURES_C[day.getMonth()] ?? 0) + generateInteger(-1, 4),
    activities: [summary, ...activities].join('\n'),
    problems: problems.map(({ problem }) => problem).join('\n'),
    actions: problems.map(({ action }) => action).join('\n'),
  };
}

/** Plans the main supervisor's log up to yesterday, from the records of each day. */
export function planLogEntries(records: RecordPlan[]): LogEntryPlan[] {
  const ownRecords = records.filter(record => record.supervisor !== 'secondSupervisor');
  return Array.from({ length: LOGGED_DAY_COUNT }, (_value, index) => LOGGED_DAY_COUNT - index)
    .filter(daysAgo => !DAYS_OFF_AGO.includes(daysAgo))
    .map(daysAgo => planLogEntry(getEndOfDay(-daysAgo), ownRecords));
}
