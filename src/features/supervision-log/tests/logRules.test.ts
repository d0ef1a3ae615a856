import '../../../shared/i18n/language';
import { createProjectFixture } from '../../../../test';
import {
  addMonths,
  formatLogTime,
  getDayRange,
  getLocalDate,
  listMonthWeeks,
} from '../domain/logDates';
import { getLogFields, logFormSchema, mergeTexts, mergeWithEntry } from '../domain/logForm';
import { formatWeather } from '../domain/weather';

describe('dates', () => {
  it('starts each week on Monday', () => {
    expect(listMonthWeeks('2027-01')[0]).toEqual([
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it('gives a month six weeks when it needs them', () => {
    expect(listMonthWeeks('2027-05')[5]?.[0]).toBe('2027-05-31');
  });

  it('stops at today when moving to the current month', () => {
    expect(addMonths('2027-02-28', 1, '2027-03-16')).toBe('2027-03-16');
  });

  it.each(['2027-03-16T00:30:00+08:00', '2027-03-16T23:30:00+08:00'])(
    'keeps the local date at %s',
    time => {
      expect(getLocalDate(time)).toBe('2027-03-16');
    },
  );

  it('delimits a day west of UTC', () => {
    expect(getDayRange('2027-03-16', -300)).toEqual({
      startAt: '2027-03-16T05:00:00.000Z',
      endAt: '2027-03-17T05:00:00.000Z',
    });
  });

  it('names the day of a time that is not on the date of the entry', () => {
    expect(formatLogTime('2027-03-16T03:00:00.000Z', '2027-03-16', -300)).toBe('15 Mar, 22:00');
  });
});

describe('logFormSchema', () => {
  it('reads a temperature below zero with a decimal comma', () => {
    expect(logFormSchema.parse({ ...getLogFields(null), temperatureC: '-5,5' }).temperatureC).toBe(
      -5.5,
    );
  });

  it.each([
    ['an empty entry', '', 'activities'],
    ['a temperature out of range', '250', 'temperatureC'],
  ])('refuses %s', (_description, temperatureC, path) => {
    const result = logFormSchema.safeParse({ ...getLogFields(null), temperatureC });

    expect(result.error?.issues).toMatchObject([{ path: [path] }]);
  });
});

it.each([
  ['Poured.', 'Rolled.', 'Poured.\nRolled.'],
  ['Poured.\nCured.', 'Poured.\nRolled.', 'Poured.\nCured.\nRolled.'],
  ['', 'Rolled.\n\nTested.', 'Rolled.\n\nTested.'],
  ['Poured.', '', 'Poured.'],
])('merges %j and %j into %j', (savedText, localText, expected) => {
  expect(mergeTexts(savedText, localText)).toBe(expected);
});

describe('when another phone changed the weather from sunny to rain', () => {
  it.each([
    ['sunny', 'rain'],
    ['fog', 'fog'],
  ])('merges this phone’s %s into %s', (weather, expected) => {
    const base = { ...getLogFields(null), weather: 'sunny' };
    const entry = { ...createProjectFixture().addLogEntry(), weather: 'rain' };

    expect(mergeWithEntry({ ...base, base, weather }, entry).weather).toBe(expected);
  });
});

it('shows weather that is not a known key unchanged', () => {
  expect(formatWeather('Light drizzle')).toBe('Light drizzle');
});
