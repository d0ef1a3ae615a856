export * from './localTables';
export * from './recordTables';
export * from './resourceTables';
