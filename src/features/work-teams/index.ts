export { MissingTeamView } from './components/MissingTeamView';
export { WorkTeamActionBar } from './components/WorkTeamActionBar';
export { WorkTeamField } from './components/WorkTeamField';
export { canEditWorkTeams, describeTeam } from './domain/workTeams';
export { useWorkTeam } from './hooks/useWorkTeam';
export { findWorkTeamByName, listWorkTeams } from './infrastructure/workTeamQueries';
export { WorkTeamEditorScreen } from './screens/WorkTeamEditorScreen';
export { WorkTeamsScreen } from './screens/WorkTeamsScreen';
