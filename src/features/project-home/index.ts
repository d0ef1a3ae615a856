export { PhotoPrefetchEffect } from './components/PhotoPrefetchEffect';
export { useTodoTabBadge } from './hooks/useTodoTabBadge';
export { HomeScreen } from './screens/HomeScreen';
export { ProjectListScreen } from './screens/ProjectListScreen';
export { SummaryRecordsScreen } from './screens/SummaryRecordsScreen';
export { TodoScreen } from './screens/TodoScreen';
