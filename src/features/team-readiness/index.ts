export { TeamReadinessScreen } from './screens/TeamReadinessScreen';
export { WorkTeamScreen } from './screens/WorkTeamScreen';
