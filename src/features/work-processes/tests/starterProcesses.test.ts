import '../../../shared/i18n/language';

import { changeLanguage } from 'i18next';

import { formatLimits } from '../../measurements';
import { getStarterProcess, STARTER_KEYS } from '../domain/starterProcesses';
import { createProcessFormSchema, getProcessFormValues } from '../domain/workProcessForm';

afterEach(() => changeLanguage('en'));

it.each(['en', 'zh'])('has twelve starters that save unchanged in %s', async language => {
  await changeLanguage(language);
  const starters = STARTER_KEYS.map(getStarterProcess);

  const outputs = starters.map(starter =>
    createProcessFormSchema([]).parse(getProcessFormValues(starter)),
  );

  expect(outputs).toHaveLength(12);
  expect(outputs).toEqual(starters);
});

it.each([
  ['embankmentFill', ['≥ 94 %', 'Deviation +10 / −15 mm', '≤ 50 mm', '≤ 15 mm', 'Design ± 0.3 %']],
  ['roadMarking', ['Design +5 / 0 mm', 'Design +0.5 / −0.1 mm', '≤ 30 mm']],
  ['precastBeam', ['No limits set', 'No limits set', 'No limits set']],
] as const)('gives %s only the limits that the site forms state', (key, expected) => {
  expect(getStarterProcess(key).measurements.map(formatLimits)).toEqual(expected);
});
