import type { Measurement, RecordContent } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import { countReadings } from '../../measurements';
import { pairByName } from './pairByName';

type Piece = RecordContent<'firstPiece' | 'teamFirstPiece'>;

export const EMPTY_VALUE = '–';

/** A value is empty where that record has none. */
export interface ComparisonRow {
  name: string;
  sampleValue: string;
  teamValue: string;
  isFlagged: boolean;
}

function hasValue(row: ComparisonRow): boolean {
  return row.sampleValue !== '' || row.teamValue !== '';
}

/** Flags each parameter that differs from the sample's by more than case and spacing. */
export function compareParameters(sample: Piece, teamPiece: Piece): ComparisonRow[] {
  return pairByName(sample.extra.parameters, teamPiece.extra.parameters, item => item.name)
    .map(({ name, previous, current }) => {
      const sampleValue = previous?.value ?? '';
      const teamValue = current?.value ?? '';
      return { name, sampleValue, teamValue, isFlagged: !isSameName(sampleValue, teamValue) };
    })
    .filter(hasValue);
}

/** Rounds down, so that 100 means every reading. Returns null without a reading that has limits. */
function getPassPercentage(measurement: Measurement | undefined): number | null {
  const { passCount, readingCount } = countReadings(measurement ? [measurement] : []);
  return readingCount === 0 ? null : Math.floor((passCount * 100) / readingCount);
}

function formatPercentage(percentage: number | null): string {
  return percentage === null ? '' : `${percentage}%`;
}

/** Flags each measurement whose pass rate is below the sample's. */
export function comparePassRates(sample: Piece, teamPiece: Piece): ComparisonRow[] {
  return pairByName(sample.extra.measurements, teamPiece.extra.measurements, item => item.name)
    .map(({ name, previous, current }) => {
      const samplePercentage = getPassPercentage(previous);
      const teamPercentage = getPassPercentage(current);
      return {
        name,
        sampleValue: formatPercentage(samplePercentage),
        teamValue: formatPercentage(teamPercentage),
        isFlagged: (teamPercentage ?? 0) < (samplePercentage ?? 0),
      };
    })
    .filter(hasValue);
}
