import type {
  ApiSchemas,
  AttachedFile,
  Checkpoint,
  RecordContent,
  RecordType,
} from '../../../shared/domain/models';
import { getProcessName } from '../../../shared/domain/recordFields';
import type { OutboxFailure } from '../../../shared/infrastructure/outbox/operations';
import { getMeasurementValues, type MeasurementValues } from '../../measurements';
import type { MethodParameter, TreatedProblem } from './detailRows';
import { getTestItemValues, type TestItemValues } from './testItems';

export interface CheckpointValues extends Omit<Checkpoint, 'result'> {
  result: Checkpoint['result'] | null;
}

/** The type-specific fields of all types. A type's schema outputs only its own. */
export interface ExtraValues extends BriefingValues {
  /** A name that is typed but not yet added to `attendees`. */
  pendingAttendee: string;
  briefingRecordId: string | null;
  sampleRecordId: string | null;
  parameters: MethodParameter[];
  measurements: MeasurementValues[];
  problems: TreatedProblem[];
  conclusion: string;
  requestedFor: string | null;
  coveringWork: string;
  testItems: TestItemValues[];
  operation: string;
  startAt: string | null;
  endAt: string | null;
  targetOrg: string;
  requirement: string;
  sourceRecordId: string | null;
  findings: string;
}

type BriefingValues = ApiSchemas['BriefingExtra'];

/** A record exactly as typed. Drafts store it, so a change to its shape needs a migration. */
export interface RecordFormValues extends Omit<
  RecordContent,
  'workItemId' | 'checkpoints' | 'extra'
> {
  workItemId: string | null;
  checkpoints: CheckpointValues[];
  extra: ExtraValues;
  files: AttachedFile[];
  /** The optional comment of the submission. */
  comment: string;
  /** Why the server refused the previous submission of this draft. */
  refusal: OutboxFailure | null;
}

/** What a record is about. The other values are suggested from it. */
export interface RecordSubject {
  workItemId: string;
  workProcess: string;
  teamName: string;
}

export const BLANK_EXTRA: ExtraValues = {
  workProcess: '',
  teamName: '',
  level: null,
  briefer: '',
  topic: '',
  method: '',
  qualityRequirements: '',
  safetyMeasures: '',
  attendees: [],
  pendingAttendee: '',
  signatures: [],
  briefingRecordId: null,
  sampleRecordId: null,
  parameters: [],
  measurements: [],
  problems: [],
  conclusion: '',
  requestedFor: null,
  coveringWork: '',
  testItems: [],
  operation: '',
  startAt: null,
  endAt: null,
  targetOrg: '',
  requirement: '',
  sourceRecordId: null,
  findings: '',
};

export function createCheckpoint(label: string): CheckpointValues {
  return { label, result: null, note: '' };
}

export function createBlankValues(
  projectId: string,
  type: RecordType,
  occurredAt: string,
): RecordFormValues {
  return {
    projectId,
    type,
    occurredAt,
    workItemId: null,
    title: '',
    stakeFrom: '',
    stakeTo: '',
    lat: null,
    lng: null,
    description: '',
    dueAt: null,
    checkpoints: [],
    extra: BLANK_EXTRA,
    files: [],
    comment: '',
    refusal: null,
  };
}

export function getRecordFormValues(
  content: RecordContent,
  files: AttachedFile[],
): RecordFormValues {
  const {
    workItemId,
    title,
    stakeFrom,
    stakeTo,
    lat,
    lng,
    description,
    dueAt,
    checkpoints,
    extra,
  } = content;
  return {
    ...createBlankValues(content.projectId, content.type, content.occurredAt),
    workItemId,
    title,
    stakeFrom,
    stakeTo,
    lat,
    lng,
    description,
    dueAt,
    checkpoints,
    files,
    extra: {
      ...BLANK_EXTRA,
      ...extra,
      workProcess: getProcessName(content),
      measurements: 'measurements' in extra ? extra.measurements.map(getMeasurementValues) : [],
      testItems: 'testItems' in extra ? extra.testItems.map(getTestItemValues) : [],
    },
  };
}

/** "Copy to new draft": what was planned, without anything that was observed or signed. */
export function getCopiedValues(
  content: RecordContent,
  occurredAt: string,
  authorName: string,
): RecordFormValues {
  const values = getRecordFormValues(content, []);
  return {
    ...values,
    occurredAt,
    lat: null,
    lng: null,
    dueAt: null,
    checkpoints: values.checkpoints.map(({ label }) => createCheckpoint(label)),
    extra: {
      ...values.extra,
      measurements: values.extra.measurements.map(measurement => ({
        ...measurement,
        readings: [],
      })),
      testItems: values.extra.testItems.map(item => ({ ...item, measured: '' })),
      briefer: content.type === 'briefing' ? authorName : '',
      signatures: [],
      problems: [],
      conclusion: '',
      findings: '',
      requestedFor: null,
      startAt: null,
      endAt: null,
      sourceRecordId: null,
    },
  };
}
