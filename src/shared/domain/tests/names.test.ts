import { compareNames, getInitials, isSameName } from '../names';

it('matches names that differ in case and white space', () => {
  expect(isSameName('Rebar Team 1', ' rebar　team1')).toBe(true);
});

it('orders the numbers in names by value', () => {
  expect(['Bridge 10', 'Bridge 2'].sort(compareNames)).toEqual(['Bridge 2', 'Bridge 10']);
});

it.each([
  ['anna maria zhou', 'AZ'],
  ['李伟', '李'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, initials) => {
  expect(getInitials(name)).toBe(initials);
});
