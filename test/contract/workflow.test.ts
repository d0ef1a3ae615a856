import { getNextStatus, type RequestedAction } from '../../src/features/records/domain/workflow';
import type { QualityRecord, RecordStatus, RecordType, Role } from '../../src/shared/domain/models';
import { ApiError } from '../../src/shared/infrastructure/api/errors';
import { getActionsByStatus, RECORD_TYPES } from '../support/recordSamples';
import { type ContractProject, createContractProject } from './support/createContractProject';
import { realServer } from './support/servers';

type Actor = ContractProject['contractor'];

const ACTIONS: RequestedAction[] = ['submit', 'approve', 'return', 'reject', 'reply', 'close'];
const STATUSES: RecordStatus[] = [
  'draft',
  'submitted',
  'returned',
  'approved',
  'rejected',
  'issued',
  'replied',
  'closed',
];
const ROLES: Role[] = ['admin', 'contractor', 'supervisor'];
const WORKFLOW_REFUSALS = ['not_found', 'forbidden', 'self_decision', 'invalid_transition'];

/** The first two wrote the records of their role and answered the others. The third did neither. */
const PARTIES = ['contractor', 'supervisor', 'uninvolved member'] as const;

function listReachableStatuses(type: RecordType): RecordStatus[] {
  return STATUSES.filter(status => status in getActionsByStatus(type));
}

function predictStatus(record: QualityRecord, action: RequestedAction, actor: Actor, role: Role) {
  const isAuthor = record.createdBy === actor.id;
  const isLastActor = record.actions.at(-1)?.actorId === actor.id;
  return getNextStatus({
    type: record.type,
    status: record.status,
    action,
    role,
    isAuthor,
    isLastActor,
  });
}

/** Refused actions change nothing, so they share a record. Each allowed action gets its own. */
async function prepareAttempts(
  project: ContractProject,
  type: RecordType,
  actor: Actor,
  role: Role,
) {
  const attempts = [];
  for (const status of listReachableStatuses(type)) {
    const addRecord = () =>
      project.addRecord(type, status, { photoCount: type === 'concealedWork' ? 1 : 0 });
    const sharedRecord = await addRecord();
    for (const action of ACTIONS) {
      const expectedStatus = predictStatus(sharedRecord, action, actor, role);
      attempts.push({
        action,
        expectedStatus,
        record: expectedStatus ? await addRecord() : sharedRecord,
      });
    }
  }
  return attempts;
}

async function requestStatus(actor: Actor, record: QualityRecord, action: RequestedAction) {
  try {
    return (await actor.applyAction(record, action)).status;
  } catch (error) {
    if (error instanceof ApiError && WORKFLOW_REFUSALS.includes(error.code)) return null;
    throw error;
  }
}

describe.each(PARTIES)('the machines and the database, for the original %s', party => {
  it.each(ROLES)('agree on every type, status and action in the role %s', async role => {
    const project = await createContractProject(realServer);
    const actor = party === 'uninvolved member' ? await project.addMember(role) : project[party];
    const attemptsByType = await Promise.all(
      RECORD_TYPES.map(type => prepareAttempts(project, type, actor, role)),
    );
    await actor.changeRole(role);

    const results = await Promise.all(
      attemptsByType.flat().map(async ({ record, action, expectedStatus }) => ({
        attempt: `${action} a ${record.status} ${record.type}`,
        expectedStatus,
        actualStatus: await requestStatus(actor, record, action),
      })),
    );

    expect(results.filter(result => result.actualStatus !== result.expectedStatus)).toEqual([]);
  });
});

it.each(RECORD_TYPES)('compares every status that a %s can reach', type => {
  const nextStatuses = STATUSES.flatMap(status =>
    ROLES.flatMap(role =>
      ACTIONS.map(action =>
        getNextStatus({ type, status, role, action, isAuthor: true, isLastActor: false }),
      ),
    ),
  );

  expect(listReachableStatuses(type)).toEqual(
    STATUSES.filter(status => status === 'draft' || nextStatuses.includes(status)),
  );
});
