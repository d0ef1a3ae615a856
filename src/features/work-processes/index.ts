export { WorkProcessField } from './components/WorkProcessField';
export { canEditWorkProcesses } from './domain/workProcesses';
export { useWorkProcesses } from './hooks/useWorkProcesses';
export { findWorkProcessByName, listWorkProcesses } from './infrastructure/workProcessQueries';
export { StarterProcessesScreen } from './screens/StarterProcessesScreen';
export { WorkProcessEditorScreen } from './screens/WorkProcessEditorScreen';
export { WorkProcessesScreen } from './screens/WorkProcessesScreen';
export { WorkProcessScreen } from './screens/WorkProcessScreen';
