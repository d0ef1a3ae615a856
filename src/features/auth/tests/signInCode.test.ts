import { extractCodeDigits } from '../domain/signInCode';

it.each([
  ['048', '048'],
  ['048 213', '048213'],
  ['０４８２１３', '048213'],
  ['Valid for 10 minutes: 048213.', '048213'],
  ['10分钟内有效，验证码048213。', '048213'],
  ['0482137', '048213'],
])('extracts the code from "%s"', (text, expectedDigits) => {
  expect(extractCodeDigits(text)).toBe(expectedDigits);
});
