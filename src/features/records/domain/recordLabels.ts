import { t } from 'i18next';

import type { ActionName, RecordStatus, RecordType } from '../../../shared/domain/models';

export type SubmissionKind = 'submit' | 'resubmit' | 'issue' | 'finalize';

/** Standby and patrol records need no approval: their author saves them as final. */
export function isSavedAsFinal(type: RecordType): boolean {
  return type === 'standby' || type === 'patrol';
}

/** Returns what the `submit` action means to the user. */
export function getSubmissionKind(type: RecordType, status: RecordStatus): SubmissionKind {
  if (type === 'instruction') return 'issue';
  if (isSavedAsFinal(type)) return 'finalize';
  return status === 'draft' ? 'submit' : 'resubmit';
}

export function getStatusLabel(type: RecordType, status: RecordStatus): string {
  const isFinal = status === 'approved' && isSavedAsFinal(type);
  return t(`records.statuses.${isFinal ? 'final' : status}`);
}

/** Returns the title of a timeline entry. */
export function getActionLabel(type: RecordType, action: ActionName): string {
  if (action === 'submit') return t(`records.actions.${getSubmissionKind(type, 'draft')}`);
  if (action === 'return' && type === 'instruction') return t('records.actions.sendBack');
  return t(`records.actions.${action}`);
}
