import { MAX_READING_COUNT, type MeasurementValues } from './measurementForm';

export interface CellPosition {
  measurementIndex: number;
  readingIndex: number;
}

/** Returns the text of each cell. The last one is empty until the limit on readings is reached. */
export function getCellTexts(readings: string[]): string[] {
  const hasEmptyLastCell = readings.at(-1)?.trim() === '';
  return hasEmptyLastCell || readings.length >= MAX_READING_COUNT ? readings : [...readings, ''];
}

/** From a measurement's last cell, entry continues in the empty cell of the next measurement. */
export function getNextCell(
  measurements: MeasurementValues[],
  { measurementIndex, readingIndex }: CellPosition,
): CellPosition | null {
  const [current, next] = measurements.slice(measurementIndex);
  if (current && readingIndex < getCellTexts(current.readings).length - 1) {
    return { measurementIndex, readingIndex: readingIndex + 1 };
  }
  if (!next) return null;
  return {
    measurementIndex: measurementIndex + 1,
    readingIndex: getCellTexts(next.readings).length - 1,
  };
}
