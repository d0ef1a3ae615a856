import '../../../shared/i18n/language';

import { parseRoster } from '../domain/parseRoster';
import { createTeamFormSchema } from '../domain/workTeamForm';

describe('parseRoster', () => {
  it.each([
    [
      'typed lines',
      'Li Wei, Foreman\n\nAna Silva',
      [
        ['Li Wei', 'Foreman'],
        ['Ana Silva', ''],
      ],
    ],
    ['spreadsheet rows', '1\tLi Wei\tSteel fixer\r\n', [['Li Wei', 'Steel fixer']]],
    [
      'a numbered Chinese list',
      '1、李伟 钢筋工\n2. 王芳，焊工',
      [
        ['李伟', '钢筋工'],
        ['王芳', '焊工'],
      ],
    ],
    [
      'Chinese names on one line',
      '李伟、王芳',
      [
        ['李伟', ''],
        ['王芳', ''],
      ],
    ],
  ])('reads %s', (_title, text, expected) => {
    expect(parseRoster(text).map(({ name, trade }) => [name, trade])).toEqual(expected);
  });
});

describe('the team form', () => {
  function parseForm(rosterText: string) {
    const roster = [{ name: 'Li Wei', trade: '' }];
    return createTeamFormSchema([]).safeParse({
      name: 'Bridge 1',
      leader: '',
      workProcesses: [],
      roster,
      rosterText,
    });
  }

  it('saves workers who were typed but not added', () => {
    expect(parseForm('Ana Silva').data?.roster).toMatchObject([
      { name: 'Li Wei' },
      { name: 'Ana Silva' },
    ]);
  });

  it('refuses a second worker with the same name', () => {
    expect(parseForm('li wei').error?.issues).toMatchObject([
      { path: ['rosterText'], message: expect.stringContaining('on the roster twice') },
    ]);
  });

  it('refuses worker 501 and names the limit', () => {
    const text = Array.from({ length: 500 }, (_, index) => `Worker ${index}`).join('\n');

    expect(parseForm(text).error?.issues).toMatchObject([
      { message: 'A roster holds at most 500 workers.' },
    ]);
  });
});
