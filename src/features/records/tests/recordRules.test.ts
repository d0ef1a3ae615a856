import fc from 'fast-check';

import { createProjectFixture, createRecordContent } from '../../../../test';
import '../../../shared/i18n/language';
import { getRecordFormValues } from '../domain/recordForm';
import { getActionLabel } from '../domain/recordLabels';
import { encodeSignature, hasMinimumStrokeLength, scaleToSignature } from '../domain/signaturePath';
import { hashBriefingText } from '../domain/signatures';
import { isTestItemPassed } from '../domain/testItems';
import { getDetailRows, RECORD_TYPE_DEFINITIONS } from '../types/definitions';
import { RECORD_TYPES } from '../types/recordTypeStyles';

const { workItem } = createProjectFixture();

describe('record types', () => {
  it.each(RECORD_TYPES)('a %s is unchanged by a pass through the form', type => {
    const content = createRecordContent(workItem, type, { occurredAt: '2027-03-16T00:00:00.000Z' });

    const output = RECORD_TYPE_DEFINITIONS[type].schema.parse(getRecordFormValues(content, []));

    expect(output).toEqual(content);
  });

  it('leaves empty fields out of the detail rows', () => {
    const content = createRecordContent(workItem, 'firstPiece', {
      extra: { parameters: [{ name: 'Slump', value: '' }], conclusion: 'Fit for use' },
    });

    expect(getDetailRows(content).map(row => row.key)).toEqual([
      'title',
      'stakes',
      'occurredAt',
      'workProcess',
      'conclusion',
    ]);
  });

  it('refuses a standby that ends when it starts', () => {
    const values = getRecordFormValues(createRecordContent(workItem, 'standby'), []);
    values.extra.endAt = values.extra.startAt;

    const { error } = RECORD_TYPE_DEFINITIONS.standby.schema.safeParse(values);

    expect(error?.issues).toMatchObject([{ path: ['extra', 'endAt'] }]);
  });

  it.each(['', '2o3'])('refuses the measured value "%s" and never reads it as 0', measured => {
    const values = getRecordFormValues(createRecordContent(workItem, 'completionTest'), []);
    values.extra.testItems[0]!.measured = measured;

    const { error } = RECORD_TYPE_DEFINITIONS.completionTest.schema.safeParse(values);

    expect(error?.issues).toMatchObject([{ path: ['extra', 'testItems', 0, 'measured'] }]);
  });

  it.each([
    [200.3, true],
    [199.7, true],
    [200.31, false],
  ])('judges %d against 200 ± 0.3 in decimal arithmetic', (measured, isExpectedToPass) => {
    expect(isTestItemPassed({ designValue: 200, tolerance: 0.3, measured })).toBe(isExpectedToPass);
  });

  it.each([
    ['instruction', 'submit', 'Issued'],
    ['instruction', 'return', 'Sent back'],
    ['patrol', 'submit', 'Saved as final'],
    ['firstPiece', 'return', 'Returned'],
  ] as const)('words a %s’s %s as "%s"', (type, action, expectedLabel) => {
    expect(getActionLabel(type, action)).toBe(expectedLabel);
  });
});

describe('signatures', () => {
  it('hashes the trimmed text with FNV-1a over UTF-16 code units', () => {
    const text = { topic: ' 路基 ', method: 'Roll', qualityRequirements: '', safetyMeasures: '' };

    expect(hashBriefingText({ description: '', extra: text })).toBe('54dcaf8d');
  });

  it('covers the description of a briefing that has no method', () => {
    const extra = { topic: 'Night work', method: '', qualityRequirements: '', safetyMeasures: '' };

    expect(hashBriefingText({ description: 'Two lamps', extra })).not.toBe(
      hashBriefingText({ description: 'One lamp', extra }),
    );
  });

  it('scales a touch to the signature’s space and keeps it inside', () => {
    expect(scaleToSignature({ x: 100, y: 999 }, 600)).toEqual({ x: 50, y: 150 });
  });

  it('drops the points of a straight line', () => {
    const line = [10, 20, 30, 40].map(x => ({ x, y: x }));

    expect(encodeSignature([line])).toBe('M10 10L40 40');
  });

  it('does not count a tap as a signature', () => {
    expect(hasMinimumStrokeLength([[{ x: 5, y: 5 }]])).toBe(false);
  });

  it('encodes any strokes as integer M and L commands within 8,000 characters', () => {
    const point = fc.record({ x: fc.nat(3_000).map(x => x / 10), y: fc.nat(150) });
    const stroke = fc.array(point, { minLength: 1, maxLength: 300, size: 'max' });
    const property = fc.property(
      fc.array(stroke, { minLength: 1, maxLength: 20, size: 'max' }),
      strokes => {
        const path = encodeSignature(strokes);

        expect(path).toMatch(/^(M\d+ \d+(L\d+ \d+)+)+$/);
        expect(path.length).toBeLessThanOrEqual(8_000);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 6 });
  });
});
