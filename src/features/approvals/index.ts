export { getActionFiles, listPhotos } from './domain/submissions';
export { type AwaitingRecord, listAwaitingRecords } from './infrastructure/awaitingRecords';
export { getRecordLocation } from './infrastructure/detailQueries';
export { ApprovalQueueScreen } from './screens/ApprovalQueueScreen';
export { InstructionReplyScreen } from './screens/InstructionReplyScreen';
export { RecordDetailScreen } from './screens/RecordDetailScreen';
