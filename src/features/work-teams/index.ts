export { WorkTeamField } from './components/WorkTeamField';
export { canEditWorkTeams, describeTeam } from './domain/workTeams';
export { findWorkTeamByName, listWorkTeams } from './infrastructure/workTeamQueries';
