export { FirstPieceWarning } from './components/FirstPieceWarning';
export { RecordCard } from './components/RecordCard';
export { RecordLinkCard } from './components/RecordLinkCard';
export { RecordRow } from './components/RecordRow';
export {
  OVERDUE_STYLE,
  OverdueChip,
  RECORD_STATUS_STYLES,
  RecordStatusChip,
} from './components/RecordStatusChip';
export { RecordSummaryRow } from './components/RecordSummaryRow';
export { SignatureImage } from './components/SignatureImage';
export type { DetailRow } from './domain/detailRows';
export type { RecordListEntry } from './domain/listEntries';
export { getSubmittedFiles } from './domain/recordFiles';
export { getRecordFormValues } from './domain/recordForm';
export { getActionLabel, getStatusLabel, isSavedAsFinal } from './domain/recordLabels';
export { isOverdue } from './domain/recordTimes';
export { SIGNATURE_SIZE } from './domain/signaturePath';
export { listSigningWarnings } from './domain/submissionWarnings';
export { formatDeviation, isTestItemPassed } from './domain/testItems';
export {
  canCreateRecord,
  canEditRecord,
  getWorkflowPosition,
  listAllowedActions,
  type RequestedAction,
} from './domain/workflow';
export { useRecordOpening } from './hooks/useRecordOpening';
export { listMissingSteps } from './infrastructure/draftSubmission';
export { createAwaitingCondition } from './infrastructure/awaitingCondition';
export { writeRecordDraft } from './infrastructure/recordDrafts';
export { listRaisedInstructionIds } from './infrastructure/recordLinks';
export { getRecordListEntries, listLocalEntries } from './infrastructure/recordListQueries';
export {
  findRecordDocument,
  findRecordSummary,
  getRecordState,
  type RecordState,
} from './infrastructure/recordQueries';
export {
  discardSubmission,
  recoverAsNewDraft,
  reopenSubmission,
} from './infrastructure/refusedSubmissions';
export * from './readiness';
export { ModuleListScreen } from './screens/ModuleListScreen';
export { RecordEditorScreen } from './screens/RecordEditorScreen';
export { getDetailRows } from './types/definitions';
export { RECORD_TYPE_STYLES, RECORD_TYPES } from './types/recordTypeStyles';
