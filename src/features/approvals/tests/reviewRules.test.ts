import '../../../shared/i18n/language';

import { createProjectFixture } from '../../../../test';
import type { Measurement } from '../../../shared/domain/models';
import { createActionSchema } from '../domain/actionRules';
import { listContentFindings } from '../domain/approvalFindings';
import { compareParameters, comparePassRates } from '../domain/sampleComparison';
import { createContent, createThickness } from './samples';

function createPieces(sampleExtra: object, teamExtra: object) {
  return [
    createContent('firstPiece', { extra: sampleExtra }),
    createContent('teamFirstPiece', { extra: teamExtra }),
  ] as const;
}

describe('comparison with the approved sample', () => {
  it.each([
    ['30 cm', '30CM', false],
    ['30 cm', '35 cm', true],
    ['30 cm', '', true],
  ])('compares the parameter values "%s" and "%s"', (sampleValue, teamValue, isFlagged) => {
    const pieces = createPieces(
      { parameters: [{ name: 'Loose lift', value: sampleValue }] },
      { parameters: [{ name: 'Loose lift', value: teamValue }] },
    );

    expect(compareParameters(...pieces)).toMatchObject([{ isFlagged }]);
  });

  it('flags a pass rate below the sample’s', () => {
    const pieces = createPieces(
      { measurements: [createThickness([200, 201])] },
      { measurements: [createThickness([200, 201, 215])] },
    );

    expect(comparePassRates(...pieces)).toEqual([
      { name: 'Thickness', sampleValue: '100%', teamValue: '66%', isFlagged: true },
    ]);
  });
});

describe('listContentFindings', () => {
  const workProcess = { measurements: [createThickness([])] };
  const listFindings = (...measurements: Measurement[]) =>
    listContentFindings(createContent('qualityCheck', { extra: { measurements } }), workProcess);

  it('finds nothing in readings within the process’s limits', () => {
    expect(listFindings(createThickness([200]))).toEqual([]);
  });

  it('lists a failed measurement', () => {
    expect(listFindings(createThickness([200, 215]))).toEqual([
      { severity: 'failure', title: 'Thickness', detail: 'Fail, 1 of 2 within limits' },
    ]);
  });

  it('lists limits that differ from the process’s', () => {
    const findings = listFindings(createThickness([215], { lowerLimit: -20, upperLimit: 20 }));

    expect(findings).toMatchObject([
      { detail: 'Limits here: 200 mm ± 20\nIn the process: 200 mm ± 10' },
    ]);
  });

  it('lists a measurement of the process that the record left out', () => {
    expect(listFindings()).toMatchObject([{ title: 'Thickness', detail: 'Not measured' }]);
  });

  it('expects no measurements of an inspection request', () => {
    expect(listContentFindings(createContent('inspectionRequest'), workProcess)).toEqual([]);
  });
});

describe('createActionSchema', () => {
  it.each([
    ['firstPiece', 'approve', '', true],
    ['firstPiece', 'return', '  Redo  ', false],
    ['firstPiece', 'return', '请补充照片', true],
    ['firstPiece', 'reject', '👎👎👎', false],
    ['instruction', 'return', 'No', false],
    ['instruction', 'close', '', true],
    ['instruction', 'reply', ' ', false],
  ] as const)('validates %s %s with the comment "%s" as %s', (type, action, comment, isValid) => {
    const schema = createActionSchema(createProjectFixture().addRecord(type), action);

    expect(schema.safeParse({ comment, files: [] }).success).toBe(isValid);
  });
});
