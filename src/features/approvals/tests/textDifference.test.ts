import { getTextDifference } from '../domain/textDifference';

/** Writes removed text as `[-text]` and added text as `[+text]`. */
function formatDifference(previous: string, current: string): string {
  return getTextDifference(previous, current)
    .map(
      ({ kind, text }) => ({ unchanged: text, removed: `[-${text}]`, added: `[+${text}]` })[kind],
    )
    .join('');
}

it.each([
  ['1604, 1623, 1600', '1604, 1612, 1600', '1604, [-1623][+1612], 1600'],
  ['4, -2.5', '4, 2.5', '4, [--2.5][+2.5]'],
  ['5, 5', '5, 5, 5', '5, 5[+, 5]'],
  ['5, 7', '5, 6, 7', '5, [+6, ]7'],
  ['5, 6, 7', '6, 7', '[-5, ]6, 7'],
  ['压实度不合格', '压实度合格', '压实度[-不]合格'],
  ['', 'Added', '[+Added]'],
  ['Removed', '', '[-Removed]'],
])('isolates the difference between "%s" and "%s"', (previous, current, expected) => {
  expect(formatDifference(previous, current)).toBe(expected);
});

it.each([
  ['93.1, 96.5, 92.9', '96.9, 96.5, 96.6', '[-93.1][+96.9], 96.5, [-92.9][+96.6]'],
  [
    'Left side. Dry. Six passes',
    'Right side. Dry. Ten passes',
    '[-Left][+Right] side. Dry. [-Six][+Ten] passes',
  ],
  ['Six passes. Loose edge', 'Ten passes. Firm edge', '[-Six][+Ten] passes. [-Loose][+Firm] edge'],
  ['左幅，天气晴。碾压六遍', '右幅，天气晴。碾压八遍', '[-左][+右]幅，天气晴。碾压[-六][+八]遍'],
])('leaves the text between two edits of "%s" unmarked', (previous, current, expected) => {
  expect(formatDifference(previous, current)).toBe(expected);
});

it('marks one span in a text with hundreds of edits', () => {
  const segments = getTextDifference('左，好，'.repeat(1_250), '右，好，'.repeat(1_250));

  expect(segments.map(({ kind }) => kind)).toEqual(['removed', 'added', 'unchanged']);
});

it('shortens a long unchanged opening', () => {
  const opening = 'word '.repeat(500);

  expect(formatDifference(`${opening}six`, `${opening}seven`)).toBe(
    `…${'word '.repeat(12)}[-six][+seven]`,
  );
});

it('shortens the middle of a long text between two edits', () => {
  const middle = '，好'.repeat(500);
  const context = '，好'.repeat(12);

  expect(formatDifference(`左${middle}六`, `右${middle}八`)).toBe(
    `[-左][+右]${context}…${context}[-六][+八]`,
  );
});
