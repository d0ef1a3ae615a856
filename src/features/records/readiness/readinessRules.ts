import type { TEAM_RECORD_TYPES } from '../../../shared/domain/recordFields';

export type ReadinessStepType = (typeof TEAM_RECORD_TYPES)[number];

/**
 * Most advanced first. `queued` and `refused` submissions are in the outbox. An `unsigned` briefing
 * was approved with neither a signature nor a sign-in sheet.
 */
const STATE_ORDER = [
  'approved',
  'submitted',
  'queued',
  'refused',
  'returned',
  'draft',
  'unsigned',
  'rejected',
  'missing',
] as const;

export type ReadinessState = (typeof STATE_ORDER)[number];

const OPEN_STATES: ReadinessState[] = ['submitted', 'queued', 'refused', 'returned', 'draft'];

export interface ReadinessStep {
  type: ReadinessStepType;
  state: ReadinessState;
  /** Null when the step is missing. */
  recordId: string | null;
}

/** A record, on the server or only on this phone, that may stand for a step. */
export interface StepCandidate extends ReadinessStep {
  processName: string;
  processKey: string;
  teamName: string;
  teamKey: string;
  changedAt: string;
}

export interface Readiness<Step = ReadinessStep> {
  /** Briefing, first piece and team first piece, in that order. */
  steps: Step[];
  isCleared: boolean;
}

function isMoreAdvanced(first: StepCandidate, second: StepCandidate): boolean {
  if (first.state === second.state) return first.changedAt > second.changedAt;
  return STATE_ORDER.indexOf(first.state) < STATE_ORDER.indexOf(second.state);
}

/** Returns the step with the most advanced candidate, and among equals the latest. */
function selectStep(type: ReadinessStepType, candidates: StepCandidate[]): ReadinessStep {
  const matches = candidates.filter(candidate => candidate.type === type);
  if (matches.length === 0) return { type, state: 'missing', recordId: null };
  const { state, recordId } = matches.reduce((selected, candidate) =>
    isMoreAdvanced(candidate, selected) ? candidate : selected,
  );
  return { type, state, recordId };
}

/** `candidates` are those of one process, for all teams. */
export function evaluateReadiness(candidates: StepCandidate[], teamKey: string): Readiness {
  const teamCandidates = candidates.filter(candidate => candidate.teamKey === teamKey);
  const ownFirstPiece = selectStep('firstPiece', teamCandidates);
  const teamFirstPiece = selectStep('teamFirstPiece', teamCandidates);
  // The team that built an approved sample needs no second piece.
  const isTeamPieceWaived =
    teamKey !== '' && ownFirstPiece.state === 'approved' && teamFirstPiece.state !== 'approved';

  const steps: ReadinessStep[] = [
    selectStep('briefing', teamCandidates),
    selectStep('firstPiece', candidates),
    isTeamPieceWaived ? { ...ownFirstPiece, type: 'teamFirstPiece' } : teamFirstPiece,
  ];
  return { steps, isCleared: steps.every(step => step.state === 'approved') };
}

/** Returns the team's briefing that is still under way, even when an earlier one is approved. */
export function findOpenBriefing(
  candidates: StepCandidate[],
  teamKey: string,
): ReadinessStep | null {
  const openCandidates = candidates.filter(
    candidate => candidate.teamKey === teamKey && OPEN_STATES.includes(candidate.state),
  );
  const step = selectStep('briefing', openCandidates);
  return step.state === 'missing' ? null : step;
}
