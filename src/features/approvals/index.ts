export { type AwaitingRecord, listAwaitingRecords } from './infrastructure/awaitingRecords';
export { ApprovalQueueScreen } from './screens/ApprovalQueueScreen';
export { InstructionReplyScreen } from './screens/InstructionReplyScreen';
export { RecordDetailScreen } from './screens/RecordDetailScreen';
