import type { Measurement } from '../../../shared/domain/models';
import { BLANK_DEFINITION } from '../domain/measurementForm';

/** Limits are relative when `fields` has a `designValue`, even a null one. */
export function createMeasurement(fields: Partial<Measurement> = {}): Measurement {
  return {
    ...BLANK_DEFINITION,
    name: 'Thickness',
    unit: 'mm',
    hasRelativeLimits: 'designValue' in fields,
    readings: [],
    ...fields,
  };
}
