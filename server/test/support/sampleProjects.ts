import { PASSKEY_SETTINGS } from '../../dev/requests/sampleProject.js';
import { createRelyingParty } from '../../src/passkeys/relyingParty.js';
import { createUser } from './client.js';
import { addMember, createProjectFixture, createResource } from './projects.js';
import { apiUrl, ownerDatabase, services } from './testServer.js';

services.relyingParty = createRelyingParty(PASSKEY_SETTINGS);

export const ROLES = ['admin', 'contractor', 'supervisor'];

/** The names, among those of `createCallers`, of the project's active members. */
export const CONTRACTORS = ['contractor', 'second contractor'];
export const SUPERVISORS = ['supervisor', 'second supervisor'];
export const MEMBERS = ['admin', ...CONTRACTORS, ...SUPERVISORS];

export const SIGNED_IN_USERS = [
  ...MEMBERS,
  'non-member',
  ...ROLES.flatMap(role => [`invited ${role}`, `removed ${role}`, `other project's ${role}`]),
];

/** Describes a project fixture to the request builders of dev/requests. */
export function createSampleProject({ admin, contractor, supervisor }) {
  return {
    apiUrl,
    ownerDatabase,
    authSecret: services.authSecret,
    projectId: admin.projectId,
    workItemId: admin.workItemId,
    users: { admin, contractor, supervisor },
  };
}

/** Returns, by name, a caller in every relation that one can have to the fixture's project. */
export async function createCallers({ admin, contractor, supervisor }) {
  const otherFixture = await createProjectFixture();
  const callers = {
    anonymous: { runTransaction: callback => services.database.transaction(callback) },
    'non-member': await createUser(),
  };
  for (const role of ROLES) {
    const invitedUser = await createUser();
    await createResource(admin, '/members', { inviteEmail: invitedUser.email, role });
    const removedUser = await addMember(admin, role);
    await admin.delete(`/members/${removedUser.memberId}`).expect(204);

    callers[`invited ${role}`] = invitedUser;
    callers[`removed ${role}`] = removedUser;
    callers[`other project's ${role}`] = otherFixture[role];
  }
  return {
    ...callers,
    'second contractor': await addMember(admin, 'contractor'),
    'second supervisor': await addMember(admin, 'supervisor'),
    admin,
    contractor,
    supervisor,
  };
}
