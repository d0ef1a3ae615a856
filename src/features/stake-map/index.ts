export { ProjectStrip } from './components/ProjectStrip';
export { RouteScreen } from './screens/RouteScreen';
export { WorkItemScreen } from './screens/WorkItemScreen';
