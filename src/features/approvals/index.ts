export { type AwaitingRecord, listAwaitingRecords } from './infrastructure/awaitingRecords';
