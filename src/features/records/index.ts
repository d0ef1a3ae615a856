export { canCreateRecord, listAllowedActions, type RequestedAction } from './domain/workflow';
