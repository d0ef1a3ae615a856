import { describe, expect, it } from 'vitest';
import { callOperation, OPERATIONS, sendRequest } from '../../dev/requests/apiRequest.js';
import { buildSampleRequest } from '../../dev/requests/index.js';
import { createProjectFixture } from '../support/projects.js';
import {
  CONTRACTORS,
  createCallers,
  MEMBERS,
  SIGNED_IN_USERS,
  SUPERVISORS,
  createSampleProject,
} from '../support/sampleProjects.js';
import { apiUrl } from '../support/testServer.js';

const PUBLIC_OPERATIONS = [
  'getHealth',
  'requestSignInCode',
  'verifySignInCode',
  'getPasskeySupport',
  'createPasskeySignInChallenge',
  'signInWithPasskey',
  'getAppleAssociation',
  'getAndroidAssociation',
];

const ACCOUNT_OPERATIONS = [
  'getCurrentUser',
  'updateProfile',
  'listPasskeys',
  'createPasskeyRegistrationChallenge',
  'registerPasskey',
  'deletePasskey',
  'signOutOtherDevices',
  'listProjects',
  'signOut',
];

/** Who may send the sample request. Its records are the contractor's, its log the supervisor's. */
const ALLOWED_CALLERS = {
  listMembers: MEMBERS,
  saveMember: ['admin'],
  removeMember: ['admin'],
  resendInvitation: ['admin'],
  listWorkItems: MEMBERS,
  saveWorkItem: ['admin'],
  deleteWorkItem: ['admin'],
  importWorkItems: ['admin'],
  listWorkTeams: MEMBERS,
  saveWorkTeam: ['admin', ...CONTRACTORS],
  deleteWorkTeam: ['admin', ...CONTRACTORS],
  listWorkProcesses: MEMBERS,
  saveWorkProcess: ['admin', ...SUPERVISORS],
  deleteWorkProcess: ['admin', ...SUPERVISORS],
  listRecords: MEMBERS,
  getRecord: MEMBERS,
  saveRecord: CONTRACTORS,
  approveRecord: SUPERVISORS,
  returnRecord: SUPERVISORS,
  rejectRecord: SUPERVISORS,
  replyRecord: ['contractor'],
  closeRecord: SUPERVISORS,
  downloadAttachment: MEMBERS,
  listLogEntries: ['admin', ...SUPERVISORS],
  saveLogEntry: SUPERVISORS,
  listDrawings: MEMBERS,
  saveDrawing: ['admin'],
  listChanges: MEMBERS,
};

/** Any contractor may reply, but not with the photo that another has uploaded. */
const EXCEPTIONAL_STATUSES = { replyRecord: { 'second contractor': 422 } };

/** Their sample request is about the contractor's draft, which only the admin can also see. */
const DRAFT_OPERATIONS = ['deleteRecord', 'submitRecord', 'uploadAttachment', 'removeAttachment'];

/** Who may send the sample request again, to edit the row that it created. */
const ALLOWED_EDITORS = {
  saveMember: ['admin'],
  saveWorkItem: ['admin'],
  saveWorkTeam: ['admin', ...CONTRACTORS],
  saveWorkProcess: ['admin', ...SUPERVISORS],
  saveLogEntry: ['supervisor'],
  saveDrawing: ['admin'],
};

const fixture = await createProjectFixture();
const project = createSampleProject(fixture);
const projectCallers = await createCallers(fixture);

function assignStatus(callerNames, status) {
  return Object.fromEntries(callerNames.map(name => [name, status]));
}

function getExpectedStatuses(allowedNames, readerNames = MEMBERS) {
  return {
    anonymous: 401,
    ...assignStatus(SIGNED_IN_USERS, 404),
    ...assignStatus(readerNames, 403),
    ...assignStatus(allowedNames, 'success'),
  };
}

async function getStatus(operationId, request) {
  const { status } = await sendRequest(apiUrl, operationId, request);
  return status < 300 ? 'success' : status;
}

/** A refused request is reused, so its later success shows that the refusals changed nothing. */
async function sendAsEachCaller(
  operationId,
  buildRequest = () => buildSampleRequest(project, operationId),
) {
  const statuses = {};
  let request;
  for (const [name, { token }] of Object.entries(projectCallers)) {
    request ??= await buildRequest();
    statuses[name] = await getStatus(operationId, { ...request, token });
    if (statuses[name] === 'success') {
      request = undefined;
    }
  }
  return statuses;
}

function editAsEachCaller(operationId) {
  return sendAsEachCaller(operationId, async () => {
    const request = await buildSampleRequest(project, operationId);
    const { version } = await callOperation(apiUrl, operationId, request);
    return { ...request, body: { ...request.body, version } };
  });
}

it('has an entry for every route', () => {
  const coveredIds = [
    ...PUBLIC_OPERATIONS,
    ...ACCOUNT_OPERATIONS,
    ...Object.keys(ALLOWED_CALLERS),
    ...DRAFT_OPERATIONS,
    'saveProject',
  ];

  expect(coveredIds.sort()).toEqual(OPERATIONS.map(operation => operation.operationId).sort());
});

it.each(PUBLIC_OPERATIONS)('allows %s to everybody', async operationId => {
  expect(await sendAsEachCaller(operationId)).toEqual(
    assignStatus(['anonymous', ...SIGNED_IN_USERS], 'success'),
  );
});

it.each(Object.entries(ALLOWED_CALLERS))('allows %s to %j', async (operationId, allowedNames) => {
  expect(await sendAsEachCaller(operationId)).toEqual({
    ...getExpectedStatuses(allowedNames),
    ...EXCEPTIONAL_STATUSES[operationId],
  });
});

it.each(Object.entries(ALLOWED_EDITORS))(
  'allows an edit by %s to %j',
  async (operationId, allowedNames) => {
    expect(await editAsEachCaller(operationId)).toEqual(getExpectedStatuses(allowedNames));
  },
);

describe('a draft', () => {
  const expectedStatuses = getExpectedStatuses(['contractor'], ['admin']);

  it.each(DRAFT_OPERATIONS)('allows %s to its author', async operationId => {
    expect(await sendAsEachCaller(operationId)).toEqual(expectedStatuses);
  });

  it('allows an edit by saveRecord to its author', async () => {
    expect(await editAsEachCaller('saveRecord')).toEqual({
      ...expectedStatuses,
      // To them the request creates a record, of a type that their role cannot create.
      ...assignStatus(SUPERVISORS, 403),
    });
  });
});

describe('saveProject', () => {
  it('allows a new project to project creators', async () => {
    expect(await sendAsEachCaller('saveProject')).toEqual(
      getExpectedStatuses(['admin', "other project's admin"], SIGNED_IN_USERS),
    );
  });

  it('allows an edit to the admin', async () => {
    const request = { id: project.projectId, body: fixture.project };

    expect(await sendAsEachCaller('saveProject', () => request)).toEqual(
      getExpectedStatuses(['admin']),
    );
  });
});

describe("a user's own account", async () => {
  // Separate callers, because some of these requests activate invitations.
  const accountCallers = await createCallers(await createProjectFixture());

  it.each(ACCOUNT_OPERATIONS)('allows %s to every signed-in user', async operationId => {
    const statuses = {};
    for (const name of SIGNED_IN_USERS) {
      const users = { contractor: accountCallers[name] };
      const request = await buildSampleRequest({ ...project, users }, operationId);
      statuses[name] = await getStatus(operationId, request);
    }

    expect(statuses).toEqual(assignStatus(SIGNED_IN_USERS, 'success'));
  });

  it.each(ACCOUNT_OPERATIONS)('returns 401 for %s without a token', async operationId => {
    const request = await buildSampleRequest(project, operationId);

    expect(await getStatus(operationId, { ...request, token: undefined })).toBe(401);
  });
});
