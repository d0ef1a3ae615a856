import { setup, transition } from 'xstate';

import type {
  ActionName,
  QualityRecord,
  RecordStatus,
  RecordType,
  RoadProject,
  Role,
} from '../../../shared/domain/models';

/** A client never requests `resubmit`: it is how `submit` on a returned record is logged. */
export type RequestedAction = Exclude<ActionName, 'resubmit'>;

interface Actor {
  role: Role;
  isAuthor: boolean;
  /** Whether the user wrote the record's latest timeline entry. */
  isLastActor: boolean;
}

interface WorkflowPosition extends Actor {
  type: RecordType;
  status: RecordStatus;
}

const REQUESTED_ACTIONS: RequestedAction[] = [
  'submit',
  'approve',
  'return',
  'reject',
  'reply',
  'close',
];

const workflowSetup = setup({
  types: { context: {} as Actor, input: {} as Actor, events: {} as { type: RequestedAction } },
  guards: {
    isContractor: ({ context }) => context.role === 'contractor',
    isContractorAuthor: ({ context }) => context.role === 'contractor' && context.isAuthor,
    isSupervisorAuthor: ({ context }) => context.role === 'supervisor' && context.isAuthor,
    // A contractor who has become a supervisor cannot decide on their own submission or reply.
    canDecide: ({ context }) => context.role === 'supervisor' && !context.isLastActor,
  },
});

const submissionMachine = workflowSetup.createMachine({
  id: 'submission',
  context: ({ input }) => input,
  initial: 'draft',
  states: {
    draft: { on: { submit: { target: 'submitted', guard: 'isContractorAuthor' } } },
    submitted: {
      on: {
        approve: { target: 'approved', guard: 'canDecide' },
        return: { target: 'returned', guard: 'canDecide' },
        reject: { target: 'rejected', guard: 'canDecide' },
      },
    },
    returned: { on: { submit: { target: 'submitted', guard: 'isContractorAuthor' } } },
    approved: { type: 'final' },
    rejected: { type: 'final' },
  },
});

const supervisorRecordMachine = workflowSetup.createMachine({
  id: 'supervisorRecord',
  context: ({ input }) => input,
  initial: 'draft',
  states: {
    draft: { on: { submit: { target: 'approved', guard: 'isSupervisorAuthor' } } },
    approved: { type: 'final' },
  },
});

const instructionMachine = workflowSetup.createMachine({
  id: 'instruction',
  context: ({ input }) => input,
  initial: 'draft',
  states: {
    draft: { on: { submit: { target: 'issued', guard: 'isSupervisorAuthor' } } },
    issued: { on: { reply: { target: 'replied', guard: 'isContractor' } } },
    replied: {
      on: {
        return: { target: 'issued', guard: 'canDecide' },
        close: { target: 'closed', guard: 'canDecide' },
      },
    },
    closed: { type: 'final' },
  },
});

const MACHINES = {
  briefing: submissionMachine,
  firstPiece: submissionMachine,
  teamFirstPiece: submissionMachine,
  inspectionRequest: submissionMachine,
  concealedWork: submissionMachine,
  qualityCheck: submissionMachine,
  completionTest: submissionMachine,
  standby: supervisorRecordMachine,
  instruction: instructionMachine,
  patrol: supervisorRecordMachine,
} satisfies Record<RecordType, unknown>;

/** Returns the status after `action`, or null when this user may not request it now. */
export function getNextStatus({
  type,
  status,
  action,
  ...actor
}: WorkflowPosition & { action: RequestedAction }): RecordStatus | null {
  const machine = MACHINES[type];
  if (!(status in machine.states)) {
    return null;
  }
  const snapshot = machine.resolveState({ value: status, context: actor });
  const [nextSnapshot] = transition(machine, snapshot, { type: action });
  return nextSnapshot.value === status ? null : nextSnapshot.value;
}

export function listAllowedActions(position: WorkflowPosition): RequestedAction[] {
  return REQUESTED_ACTIONS.filter(action => getNextStatus({ ...position, action }) !== null);
}

export function canCreateRecord(role: Role, type: RecordType): boolean {
  const ownDraft = { type, role, status: 'draft', isAuthor: true, isLastActor: false } as const;
  return getNextStatus({ ...ownDraft, action: 'submit' }) !== null;
}

export function getWorkflowPosition(
  record: QualityRecord,
  role: Role,
  userId: string,
): WorkflowPosition {
  return {
    type: record.type,
    status: record.status,
    role,
    isAuthor: record.createdBy === userId,
    isLastActor: record.actions.at(-1)?.actorId === userId,
  };
}

export function canEditRecord(
  record: QualityRecord,
  project: RoadProject,
  userId: string,
): boolean {
  const position = getWorkflowPosition(record, project.role, userId);
  return !project.archived && getNextStatus({ ...position, action: 'submit' }) !== null;
}

export function listStatuses(type: RecordType): RecordStatus[] {
  return Object.keys(MACHINES[type].states) as RecordStatus[];
}
