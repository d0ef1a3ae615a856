export { listUnbriefedWorkers } from './briefedWorkers';
export { listReadiness, type ProcessReadiness, type TeamReadinessRow } from './readinessMatrix';
export {
  findApprovedSample,
  findLatestBriefing,
  type FirstPieceWarning,
  getFirstPieceWarning,
  getTeamReadiness,
} from './readinessQueries';
export type { Readiness, ReadinessState, ReadinessStep } from './readinessRules';
