import { splitIntoVolumes } from '../domain/volumes';
import { wrapLines } from '../domain/wrapLines';

it.each([
  ['after a space', 'ab cd ef', ['ab', 'cd', 'ef']],
  ['inside a word that is too wide', 'a bcdefg', ['a', 'bcde', 'fg']],
  ['at each line feed', 'a\n\nb', ['a', '', 'b']],
  ['between Chinese characters', 'a 路基压实', ['a 路基', '压实']],
  ['so that no line starts with a full stop', '路基压实。', ['路基压', '实。']],
])('breaks lines %s', (_description, text, expected) => {
  const lines = wrapLines(
    Array.from(text, character => ({ character, width: 1 })),
    4,
  );

  expect(lines.map(line => line.map(item => item.character).join(''))).toEqual(expected);
});

it.each([
  [250, 0, [100, 100, 50]],
  [12, 30, [5, 5, 2]],
])(
  'splits %i records of %i attachments into volumes of %j',
  (length, attachmentCount, expected) => {
    const volumes = splitIntoVolumes(Array.from({ length }, () => ({ attachmentCount })));

    expect(volumes.map(volume => volume.length)).toEqual(expected);
  },
);
