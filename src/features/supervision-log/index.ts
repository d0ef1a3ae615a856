export { formatLogDay, formatLogMonth, getLocalDate } from './domain/logDates';
export { formatEventTime, type LogEvent } from './domain/logEvents';
export { LOG_TEXT_KEYS } from './domain/logForm';
export { formatConditions } from './domain/weather';
export { listMonthEntries, type LocalLogEntry } from './infrastructure/entryQueries';
export { listDayDecisions, listDayRecords } from './infrastructure/eventQueries';
export { isLogDue } from './infrastructure/isLogDue';
export { LogEditorScreen } from './screens/LogEditorScreen';
export { SupervisionLogScreen } from './screens/SupervisionLogScreen';
