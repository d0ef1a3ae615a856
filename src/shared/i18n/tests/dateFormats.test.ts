import { formatElapsedTime, formatFullDateTime, formatRelativeDay } from '../dateFormats';
import { setLanguage } from '../language';

const NOW_MS = Date.parse('2027-03-16T00:30:00+08:00');

afterEach(() => setLanguage('en'));

it.each([
  ['en', '16 Mar 2027, 00:30'],
  ['zh', '2027年3月16日 00:30'],
] as const)('formats a timestamp in the phone’s time zone in %s', (language, text) => {
  setLanguage(language);

  expect(formatFullDateTime('2027-03-15T16:30:00.000Z')).toBe(text);
});

it.each([
  ['2027-03-16', 'Today'],
  ['2027-03-15T23:59:00+08:00', 'Yesterday'],
  ['2027-03-17T23:59:00+08:00', 'Tomorrow'],
  ['2027-01-06', '6 Jan'],
  ['2026-12-21', '21 Dec 2026'],
])('names the day of %s "%s"', (input, text) => {
  expect(formatRelativeDay(input, NOW_MS)).toBe(text);
});

it.each([
  [-5, '1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [1_439, '23 h'],
  [1_440, '1 day'],
  [4_400, '3 days'],
])('formats %d elapsed minutes as "%s"', (minutes, text) => {
  expect(formatElapsedTime(NOW_MS - minutes * 60_000, NOW_MS)).toBe(text);
});
