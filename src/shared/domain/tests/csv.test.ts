import { formatCsv } from '../csv';

describe('formatCsv', () => {
  it('writes a byte order mark, quoted text, bare numbers and CRLF', () => {
    expect(formatCsv([['路基', 'a "b",\nc', -5]])).toBe('\uFEFF"路基","a ""b"",\nc",-5\r\n');
  });

  it.each(['=1+1', '-5 mm', '+A1', '@SUM(A1)', ' =1', '\t1'])(
    'never makes a formula of %j',
    text => {
      expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
    },
  );
});
