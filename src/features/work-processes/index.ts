export { WorkProcessField } from './components/WorkProcessField';
export { useWorkProcesses } from './hooks/useWorkProcesses';
export { findWorkProcessByName, listWorkProcesses } from './infrastructure/workProcessQueries';
