export { DownloadGate } from './components/DownloadGate';
export { ProjectGate } from './components/ProjectGate';
export { useIsDownloading } from './hooks/useIsDownloading';
export { getDownloadFraction } from './infrastructure/downloadProgress';
export { findProject, listProjects } from './infrastructure/projectQueries';
export { ProjectCreationScreen } from './screens/ProjectCreationScreen';
export { ProjectSettingsScreen } from './screens/ProjectSettingsScreen';
