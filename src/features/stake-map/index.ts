export { ProjectStrip } from './components/ProjectStrip';
