export { MeasurementList } from './components/MeasurementList';
export { MeasurementsField } from './components/MeasurementsField';
export { countReadings, evaluateMeasurement } from './domain/evaluateMeasurement';
export { formatAllLimits, formatLimits, formatStatistic } from './domain/formatLimits';
export { hasSameLimits, isReadingWithinLimits, type MeasurementDefinition } from './domain/limits';
export {
  BLANK_DEFINITION,
  getMeasurementValues,
  measurementListSchema,
  type MeasurementValues,
} from './domain/measurementForm';
