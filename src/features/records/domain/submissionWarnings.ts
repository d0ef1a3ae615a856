import { t } from 'i18next';

import type { AttachedFile, RecordContent, RecordType } from '../../../shared/domain/models';
import { evaluateMeasurement } from '../../measurements';
import { listAttendees } from './signatures';

type CountedWarning =
  | 'failedCheckpoints'
  | 'failedMeasurements'
  | 'failedTestItems'
  | 'unsigned'
  | 'outdatedSignatures';

/** Whether the type warns when its work item has no approved first piece. */
export function shouldFollowFirstPiece(type: RecordType): boolean {
  return type === 'inspectionRequest' || type === 'concealedWork' || type === 'qualityCheck';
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

/** Returns what the author should know before submitting. None of it blocks the submission. */
export function listContentWarnings(content: RecordContent, files: AttachedFile[]): string[] {
  const { checkpoints, extra } = content;
  const measurements = 'measurements' in extra ? extra.measurements : [];
  const failedMeasurements = measurements.filter(
    item => evaluateMeasurement(item).status === 'fail',
  );
  const failedCheckpoints = checkpoints.filter(checkpoint => checkpoint.result === 'fail');
  const failedTestItems = 'testItems' in extra ? extra.testItems.filter(item => !item.passed) : [];
  const isPhotoMissing =
    content.type === 'concealedWork' && !files.some(file => file.kind === 'photo');
  return [
    ...(isPhotoMissing ? [t('records.submission.warnings.noPhoto')] : []),
    ...(content.type === 'briefing' ? listSigningWarnings(content, files) : []),
    ...describeCount('failedCheckpoints', failedCheckpoints),
    ...describeCount('failedMeasurements', failedMeasurements),
    ...describeCount('failedTestItems', failedTestItems),
  ];
}
