import { TEST_LOGINS } from '../../testLogins.js';
import { PHOTO_VARIANT_COUNT, type PhotoSubject } from '../files/photos.js';
import { addMinutes } from './calendar.js';
import type { FilePlan, ProcessPlan, RecordContent, TeamPlan } from './plans.js';
import { generateInteger, generateNumber } from './random.js';
import { generateSignaturePath, hashBriefingText } from './signatures.js';

type ContentOfType<Type> = Required<Extract<RecordContent, { type: Type }>>;
type FirstPieceExtra = ContentOfType<'firstPiece'>['extra'];

/** How one record departs from the passing results that are otherwise generated. */
interface Findings {
  /** Each failed checkpoint's note, by its label. */
  failures?: Record<string, string>;
  /** Readings by the name of their measurement. */
  readings?: Record<string, number[]>;
}

interface FirstPieceFindings extends Findings, Pick<FirstPieceExtra, 'problems' | 'conclusion'> {
  parameters?: Record<string, string>;
}

const photoCounts = new Map<PhotoSubject, number>();

/** Consecutive photos of a subject differ. */
export function planPhoto(subject: PhotoSubject, caption = ''): FilePlan {
  const photoCount = photoCounts.get(subject) ?? 0;
  photoCounts.set(subject, photoCount + 1);
  return { kind: 'photo', subject, variantIndex: photoCount % PHOTO_VARIANT_COUNT, caption };
}

function buildCheckpoints(
  labels: string[] = [],
  failures: Findings['failures'] = {},
): RecordContent['checkpoints'] {
  return labels.map(label => ({
    label,
    result: label in failures ? 'fail' : 'pass',
    note: failures[label] ?? '',
  }));
}

function buildMeasurements(
  process: ProcessPlan,
  readings: Findings['readings'] = {},
): FirstPieceExtra['measurements'] {
  return process.measurements.map(({ readingRange, decimalCount = 0, ...definition }) => ({
    ...definition,
    readings:
      readings[definition.name] ??
      Array.from({ length: definition.representativeLowerLimit ? 10 : 5 }, () =>
        Number(generateNumber(...readingRange).toFixed(decimalCount)),
      ),
  }));
}

export function buildBriefing(
  process: ProcessPlan,
  team: TeamPlan,
  heldAt: Date,
  {
    attendeeCount = team.roster.length,
    signatureCount = attendeeCount,
  }: { attendeeCount?: number; signatureCount?: number } = {},
): RecordContent {
  const { topic, method, qualityRequirements, safetyMeasures } = process;
  return {
    type: 'briefing',
    extra: {
      topic,
      method,
      qualityRequirements,
      safetyMeasures,
      level: 'team',
      workProcess: process.name,
      teamName: team.name,
      briefer: 'Zhou Ming',
      attendees: team.roster.slice(0, attendeeCount).map(worker => worker.name),
      signatures: team.roster.slice(0, signatureCount).map(({ name, trade }, index) => ({
        attendee: name,
        trade,
        path: generateSignaturePath(name),
        signedAt: addMinutes(heldAt, 25 + index).toISOString(),
        textHash: hashBriefingText(process),
      })),
    },
  };
}

export function buildFirstPiece(
  type: 'firstPiece' | 'teamFirstPiece',
  process: ProcessPlan,
  team: TeamPlan,
  { failures, readings, parameters, ...texts }: FirstPieceFindings = {},
): RecordContent {
  return {
    type,
    checkpoints: buildCheckpoints(process.checkpoints, failures),
    extra: {
      workProcess: process.name,
      teamName: team.name,
      parameters: Object.entries({ ...process.parameters, ...parameters }).map(([name, value]) => ({
        name,
        value,
      })),
      measurements: buildMeasurements(process, readings),
      ...texts,
    },
  };
}

export function buildInspectionRequest(
  process: ProcessPlan,
  requestedFor: Date,
  checkpointLabels?: string[],
): RecordContent {
  return {
    type: 'inspectionRequest',
    checkpoints: buildCheckpoints(checkpointLabels),
    extra: { processName: process.name, requestedFor: requestedFor.toISOString() },
  };
}

export function buildConcealedWork(
  process: ProcessPlan,
  coveringWork: string,
  checkpointLabels?: string[],
): RecordContent {
  return {
    type: 'concealedWork',
    checkpoints: buildCheckpoints(checkpointLabels),
    extra: { workProcess: process.name, coveringWork },
  };
}

export function buildQualityCheck(process: ProcessPlan, findings: Findings = {}): RecordContent {
  return {
    type: 'qualityCheck',
    checkpoints: buildCheckpoints(process.checkpoints, findings.failures),
    extra: {
      workProcess: process.name,
      measurements: buildMeasurements(process, findings.readings),
    },
  };
}

/** A test item whose name is not in `measuredValues` passes. */
export function buildCompletionTest(
  process: ProcessPlan,
  measuredValues: Record<string, number> = {},
): RecordContent {
  const testItems = process.completion?.testItems.map(item => {
    const maxDeviation = Math.floor(item.tolerance * 0.7);
    const passingValue = item.designValue + generateInteger(-maxDeviation, maxDeviation);
    return { ...item, measured: measuredValues[item.name] ?? passingValue };
  });
  return { type: 'completionTest', extra: { workProcess: process.name, testItems } };
}

export function buildStandby(
  operation: string,
  startAt: Date,
  durationMinutes: number,
  checkpointLabels?: string[],
): RecordContent {
  const endAt = addMinutes(startAt, durationMinutes);
  return {
    type: 'standby',
    checkpoints: buildCheckpoints(checkpointLabels),
    extra: { operation, startAt: startAt.toISOString(), endAt: endAt.toISOString() },
  };
}

export function buildPatrol(findings: string): RecordContent {
  return { type: 'patrol', extra: { findings } };
}

export function buildInstruction(requirement: string): RecordContent {
  return {
    type: 'instruction',
    extra: { targetOrg: TEST_LOGINS.contractor.organisation, requirement },
  };
}
