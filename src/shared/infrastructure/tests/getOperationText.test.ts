import '../../i18n/language';

import { createProjectFixture } from '../../../../test';
import { getOperationText, getTypedText } from '../outbox/getOperationText';

it('labels each field of a resource, without its ids', () => {
  const data = createProjectFixture().addWorkTeam({
    leader: 'Wu Gang',
    roster: [{ name: 'Sun Li', trade: 'Fixer' }],
  });

  expect(getOperationText({ kind: 'put', entity: 'workTeam', data })).toBe(
    'Name: Rebar Team 1\nLeader: Wu Gang\nRoster\n• Sun Li · Fixer',
  );
});

it('keeps a number, even zero', () => {
  expect(getTypedText({ temperatureC: 0 })).toBe('Temperature (°C): 0');
});

it('words a choice as its form does', () => {
  expect(getTypedText({ weather: 'rain' })).toBe('Weather: Rain');
});

it('lists a checklist with the results given so far', () => {
  const checkpoints = [
    { label: 'Spacers', result: 'fail', note: 'Two missing' },
    { label: 'Laps', result: null, note: '' },
  ];

  expect(getTypedText({ checkpoints })).toBe('Checklist\n• Spacers · Fail · Two missing\n• Laps');
});

it('keeps readings exactly as typed', () => {
  const measurements = [
    { name: 'Cover', unit: 'mm', lowerLimit: '-5', readings: ['1,5', '', '2.'] },
  ];

  expect(getTypedText({ extra: { measurements } })).toBe(
    'Measurements\n• Cover · mm · Lower limit: -5 · Readings: 1,5; 2.',
  );
});

it('omits empty fields and lists of empty rows', () => {
  expect(getTypedText({ title: ' ', extra: { problems: [{ problem: '', treatment: '' }] } })).toBe(
    '',
  );
});
