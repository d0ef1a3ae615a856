export { WorkItemField } from './components/WorkItemField';
export { WorkItemPickerSheet } from './components/WorkItemPickerSheet';
export { WorkItemRow } from './components/WorkItemRow';
export { formatWorkItemPath, formatWorkItemStakes } from './domain/workItemText';
export { sortWorkItems, type WorkItemEntry } from './domain/workItemTree';
export { createSearchCondition, searchWorkItems } from './infrastructure/searchWorkItems';
export { selectArchivedIds, selectSubtreeIds } from './infrastructure/selectSubtreeIds';
export {
  findWorkItem,
  getWorkItemPaths,
  listWithAncestors,
} from './infrastructure/workItemQueries';
export { WorkItemEditorScreen } from './screens/WorkItemEditorScreen';
export { WorkItemImportScreen } from './screens/WorkItemImportScreen';
export { WorkItemsScreen } from './screens/WorkItemsScreen';
