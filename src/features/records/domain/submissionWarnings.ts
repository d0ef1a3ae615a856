import { t } from 'i18next';

import type { AttachedFile, RecordContent, RecordType } from '../../../shared/domain/models';
import { evaluateMeasurement } from '../../measurements';
import { listAttendees } from './signatures';

type CountedWarning =
  | 'failedCheckpoints'
  | 'failedMeasurements'
  | 'uncheckedMeasurements'
  | 'failedTestItems'
  | 'unsigned'
  | 'outdatedSignatures';

/** Whether the type warns when its work item has no approved first piece. */
export function shouldFollowFirstPiece(type: RecordType): boolean {
  return type === 'inspectionRequest' || type === 'concealedWork' || type === 'qualityCheck';
}

export function isPhotoMissing(type: RecordType, files: AttachedFile[]): boolean {
  return type === 'concealedWork' && !files.some(file => file.kind === 'photo');
}

function describeCount(warning: CountedWarning, items: unknown[]): string[] {
  return items.length === 0
    ? []
    : [t(`records.submission.warnings.${warning}`, { count: items.length })];
}

export function listSigningWarnings(
  briefing: RecordContent<'briefing'>,
  files: AttachedFile[],
): string[] {
  if (briefing.extra.signatures.length === 0) {
    return files.length === 0 ? [t('records.submission.warnings.noSignature')] : [];
  }
  const attendees = listAttendees(briefing);
  return [
    ...describeCount(
      'unsigned',
      attendees.filter(attendee => !attendee.signature),
    ),
    ...describeCount(
      'outdatedSignatures',
      attendees.filter(attendee => attendee.isSignatureOutdated),
    ),
  ];
}

/** Team readiness matches records by team and process, and an approved record cannot gain them. */
function listReadinessWarnings({ type, extra }: RecordContent): string[] {
  if (type === 'firstPiece' && extra.teamName === '') {
    return [t('records.submission.warnings.noSampleTeam')];
  }
  if (type === 'briefing' && extra.level === 'team' && !(extra.teamName && extra.workProcess)) {
    return [t('records.submission.warnings.noBriefingSubject')];
  }
  return [];
}

/** Returns what the author should know before submitting. None of it blocks the submission. */
export function listContentWarnings(content: RecordContent, files: AttachedFile[]): string[] {
  const { checkpoints, extra } = content;
  const measurements = 'measurements' in extra ? extra.measurements : [];
  const results = measurements.map(evaluateMeasurement);
  const failedMeasurements = results.filter(({ status }) => status === 'fail');
  const uncheckedMeasurements = results.filter(({ status }) => status === 'incomplete');
  const failedCheckpoints = checkpoints.filter(checkpoint => checkpoint.result === 'fail');
  const failedTestItems = 'testItems' in extra ? extra.testItems.filter(item => !item.passed) : [];
  return [
    ...(isPhotoMissing(content.type, files) ? [t('records.submission.warnings.noPhoto')] : []),
    ...(content.type === 'briefing' ? listSigningWarnings(content, files) : []),
    ...listReadinessWarnings(content),
    ...describeCount('failedCheckpoints', failedCheckpoints),
    ...describeCount('failedMeasurements', failedMeasurements),
    ...describeCount('uncheckedMeasurements', uncheckedMeasurements),
    ...describeCount('failedTestItems', failedTestItems),
  ];
}
