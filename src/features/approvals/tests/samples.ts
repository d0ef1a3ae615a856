import { createRecordContent } from '../../../../test';
import type { Measurement, RecordType } from '../../../shared/domain/models';
import { BLANK_DEFINITION } from '../../measurements';

const WORK_ITEM = {
  id: '11111111-1111-4111-8111-111111111111',
  projectId: '22222222-2222-4222-8222-222222222222',
  stakeFrom: 'K2+000',
  stakeTo: 'K4+000',
};

export function createContent<Type extends RecordType>(
  type: Type,
  fields?: Parameters<typeof createRecordContent<Type>>[2],
) {
  return createRecordContent(WORK_ITEM, type, fields);
}

/** Thickness, 200 mm ± 10. */
export function createThickness(
  readings: number[],
  fields: Partial<Measurement> = {},
): Measurement {
  return {
    ...BLANK_DEFINITION,
    name: 'Thickness',
    unit: 'mm',
    hasRelativeLimits: true,
    designValue: 200,
    lowerLimit: -10,
    upperLimit: 10,
    readings,
    ...fields,
  };
}
