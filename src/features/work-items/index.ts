export { WorkItemField } from './components/WorkItemField';
export { WorkItemPickerSheet } from './components/WorkItemPickerSheet';
export { formatWorkItemPath, formatWorkItemStakes } from './domain/workItemText';
export { sortWorkItems } from './domain/workItemTree';
export { selectSubtreeIds } from './infrastructure/selectSubtreeIds';
export { findWorkItem, getWorkItemPaths } from './infrastructure/workItemQueries';
export { WorkItemEditorScreen } from './screens/WorkItemEditorScreen';
export { WorkItemsScreen } from './screens/WorkItemsScreen';
