export { ProjectGate } from './components/ProjectGate';
export { getDownloadFraction } from './infrastructure/downloadProgress';
export { findProject, listProjects } from './infrastructure/projectQueries';
export { ProjectCreationScreen } from './screens/ProjectCreationScreen';
export { ProjectSettingsScreen } from './screens/ProjectSettingsScreen';
