export { PhotoPrefetchEffect } from './components/PhotoPrefetchEffect';
export { HomeScreen } from './screens/HomeScreen';
export { ProjectListScreen } from './screens/ProjectListScreen';
export { TodoScreen } from './screens/TodoScreen';
