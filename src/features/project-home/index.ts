export { PhotoPrefetchEffect } from './components/PhotoPrefetchEffect';
export { useTodoCount } from './hooks/useTodoCount';
export { HomeScreen } from './screens/HomeScreen';
export { ProjectListScreen } from './screens/ProjectListScreen';
export { SummaryRecordsScreen } from './screens/SummaryRecordsScreen';
export { TodoScreen } from './screens/TodoScreen';
