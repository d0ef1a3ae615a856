import type { RecordOfType, WorkProcess } from '../../../shared/domain/models';
import { getMeasurementValues } from '../../measurements';
import { type CheckpointValues, createCheckpoint, type ExtraValues } from './recordForm';

/** What the project holds for a record's work item, process and team. */
export interface TemplateSources {
  process: WorkProcess | null;
  sample: RecordOfType<'firstPiece'> | null;
  briefingRecordId: string | null;
}

/** The fields that a record takes from its sources. The record keeps its own copy. */
export type RecordTemplate = Partial<ExtraValues & { checkpoints: CheckpointValues[] }>;

type InspectionPlan = Pick<WorkProcess, 'checkpoints' | 'measurements' | 'parameterNames'>;

const EMPTY_PLAN: InspectionPlan = { checkpoints: [], measurements: [], parameterNames: [] };

function getSamplePlan({ checkpoints, extra }: RecordOfType<'firstPiece'>): InspectionPlan {
  return {
    checkpoints: checkpoints.map(checkpoint => checkpoint.label),
    measurements: extra.measurements.map(({ readings, ...definition }) => definition),
    parameterNames: extra.parameters.map(parameter => parameter.name),
  };
}

function createTemplate(
  plan: InspectionPlan,
  { sample, briefingRecordId }: TemplateSources,
): RecordTemplate {
  return {
    checkpoints: plan.checkpoints.map(createCheckpoint),
    measurements: plan.measurements.map(getMeasurementValues),
    parameters: plan.parameterNames.map(name => ({ name, value: '' })),
    sampleRecordId: sample?.id ?? null,
    briefingRecordId,
  };
}

/** The process's checklist, limits and parameter names. */
export function getProcessTemplate(sources: TemplateSources): RecordTemplate {
  return createTemplate(sources.process ?? EMPTY_PLAN, sources);
}

/** The approved sample's checklist, limits and parameter names, without its results. */
export function getSampleTemplate(sources: TemplateSources): RecordTemplate {
  return sources.sample
    ? createTemplate(getSamplePlan(sources.sample), sources)
    : getProcessTemplate(sources);
}
