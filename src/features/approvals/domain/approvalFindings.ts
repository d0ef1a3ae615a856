import { t } from 'i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type {
  Measurement,
  RecordContent,
  RecordType,
  WorkProcess,
} from '../../../shared/domain/models';
import {
  countReadings,
  evaluateMeasurement,
  formatAllLimits,
  hasSameLimits,
} from '../../measurements';
import { listFailedTestItems } from './actionRules';
import { formatTestResult } from './itemTexts';
import { type ItemPair, pairByName } from './pairByName';
import { compareParameters, EMPTY_VALUE } from './sampleComparison';
import { listMeasurements } from './submissions';

/** The other types cover one step of a process, to which only some of its measurements apply. */
const FULLY_MEASURED_TYPES: RecordType[] = ['firstPiece', 'teamFirstPiece', 'qualityCheck'];

/** Something that the supervisor should know before approving. */
export interface Finding {
  severity: 'failure' | 'warning';
  title: string;
  detail: string;
}

export function createWarning(title: string, detail = ''): Finding {
  return { severity: 'warning', title, detail };
}

function createFailure(title: string, detail: string): Finding {
  return { severity: 'failure', title, detail };
}

function listFailures(content: RecordContent): Finding[] {
  return [
    ...listFailedTestItems(content).map(item =>
      createFailure(
        item.name,
        joinParts(t('inspections.testItems.failed'), formatTestResult(item)),
      ),
    ),
    ...content.checkpoints
      .filter(({ result }) => result === 'fail')
      .map(({ label, note }) =>
        createFailure(label, joinParts(t('approvals.findings.failedCheckpoint'), note)),
      ),
    ...listMeasurements(content)
      .filter(item => evaluateMeasurement(item).status === 'fail')
      .map(item => createFailure(item.name, t('measurements.results.fail', countReadings([item])))),
  ];
}

function describeMeasurementWarning(
  type: RecordType,
  { previous: definition, current: measurement }: ItemPair<Measurement>,
): string | null {
  if (!measurement || measurement.readings.length === 0) {
    return FULLY_MEASURED_TYPES.includes(type) ? t('approvals.findings.notMeasured') : null;
  }
  if (definition && !hasSameLimits(definition, measurement)) {
    return t('approvals.findings.differentLimits', {
      limits: formatAllLimits(measurement),
      processLimits: formatAllLimits(definition),
    });
  }
  return evaluateMeasurement(measurement).status === 'incomplete'
    ? t('approvals.findings.notChecked')
    : null;
}

/** Returns a warning for each method parameter in which a team departs from the approved sample. */
export function listParameterWarnings(
  sample: RecordContent<'firstPiece'>,
  teamPiece: RecordContent<'teamFirstPiece'>,
): Finding[] {
  return compareParameters(sample, teamPiece)
    .filter(row => row.isFlagged)
    .map(({ name, sampleValue, teamValue }) =>
      createWarning(
        name,
        t('approvals.findings.differentParameter', {
          sampleValue: sampleValue || EMPTY_VALUE,
          teamValue: teamValue || EMPTY_VALUE,
        }),
      ),
    );
}

/** Returns the failures, then the measurements that are missing or depart from those of `process`. */
export function listContentFindings(
  content: RecordContent,
  process: Pick<WorkProcess, 'measurements'> | null,
): Finding[] {
  const definitions = process?.measurements ?? [];
  const warnings = pairByName<Measurement>(
    definitions.map(definition => ({ ...definition, readings: [] })),
    listMeasurements(content),
    item => item.name,
  ).flatMap(pair => {
    const detail = describeMeasurementWarning(content.type, pair);
    return detail ? [createWarning(pair.name, detail)] : [];
  });
  return [...listFailures(content), ...warnings];
}
