import { randomUUID } from 'node:crypto';

import { type ContractCase, runOnBothServers } from './support/runOnBothServers';

const CASES: ContractCase[] = [
  [
    'a project from a user who may not create one',
    'forbidden',
    ({ contractor, project }) =>
      contractor.callOperation('saveProject', {
        id: randomUUID(),
        body: { ...project, code: randomUUID() },
      }),
  ],
  [
    'a project code that differs only in case',
    'duplicate_project_code',
    ({ admin, project }) =>
      admin.callOperation('saveProject', {
        id: randomUUID(),
        body: { ...project, code: project.code.toUpperCase() },
      }),
  ],
  [
    'a project that ends before its start',
    'validation_failed',
    ({ admin, project }) =>
      admin.callOperation('saveProject', {
        id: project.id,
        body: { ...project, startStake: 'K30+000' },
      }),
  ],
  [
    'a project edit from a stale version',
    'version_conflict',
    async ({ admin, project }) => {
      await admin.callOperation('saveProject', { id: project.id, body: project });
      await admin.callOperation('saveProject', { id: project.id, body: project });
    },
  ],
  [
    'an edit repeated with its idempotency key',
    'success',
    async ({ admin, project }) => {
      await admin.callOperation('saveProject', { id: project.id, body: project }, 'key');
      await admin.callOperation('saveProject', { id: project.id, body: project }, 'key');
    },
  ],
  [
    'an idempotency key with another body',
    'idempotency_key_reused',
    async ({ admin, project }) => {
      const savedProject = await admin.callOperation(
        'saveProject',
        { id: project.id, body: project },
        'key',
      );
      await admin.callOperation('saveProject', { id: project.id, body: savedProject }, 'key');
    },
  ],
  [
    'a decision in an archived project',
    'project_archived',
    async ({ admin, supervisor, project, addRecord }) => {
      const record = await addRecord('briefing', 'submitted');
      await admin.callOperation('saveProject', {
        id: project.id,
        body: { ...project, archived: true },
      });
      await supervisor.applyAction(record, 'approve');
    },
  ],
  [
    'a second invitation of one address',
    'duplicate_member',
    ({ admin, contractor }) =>
      admin.callOperation('saveMember', { id: randomUUID(), body: contractor.member }),
  ],
  [
    'a contractor who makes themselves admin',
    'forbidden',
    ({ contractor }) =>
      contractor.callOperation('saveMember', {
        id: contractor.member.id,
        body: { ...contractor.member, role: 'admin' },
      }),
  ],
  [
    'the removal of the only admin',
    'last_admin',
    async ({ admin, projectId }) => {
      const { items } = await admin.callOperation('listMembers', { id: projectId });
      await admin.callOperation('removeMember', { id: items[0]?.id });
    },
  ],
  [
    'a pull by a removed member',
    'not_found',
    async ({ admin, contractor, projectId }) => {
      await admin.callOperation('removeMember', { id: contractor.member.id });
      await contractor.callOperation('listProjects');
      await contractor.callOperation('listChanges', { id: projectId });
    },
  ],
  [
    'a new invitation of a removed member',
    'success',
    async ({ admin, contractor, projectId }) => {
      await admin.callOperation('removeMember', { id: contractor.member.id });
      await admin.callOperation('saveMember', {
        id: randomUUID(),
        body: { projectId, inviteEmail: contractor.email, role: 'supervisor' },
      });
      await contractor.callOperation('listProjects');
    },
  ],
  [
    'a role change of a removed member',
    'member_removed',
    async ({ admin, contractor }) => {
      await admin.callOperation('removeMember', { id: contractor.member.id });
      await contractor.changeRole('supervisor');
    },
  ],
  [
    'resending an open invitation',
    'success',
    async ({ admin, projectId }) => {
      const { id } = await admin.callOperation('saveMember', {
        id: randomUUID(),
        body: { projectId, inviteEmail: `${randomUUID()}@example.com`, role: 'contractor' },
      });
      await admin.callOperation('resendInvitation', { id });
    },
  ],
  [
    'resending an accepted invitation',
    'duplicate_member',
    ({ admin, contractor }) =>
      admin.callOperation('resendInvitation', { id: contractor.member.id }),
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});
