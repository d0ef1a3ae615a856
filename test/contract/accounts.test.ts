import { randomUUID } from 'node:crypto';

import type { ContractProject } from './support/createContractProject';
import { type ContractCase, runOnBothServers } from './support/runOnBothServers';
import { REFUSED_EMAIL } from './support/servers';

async function requestCode({ server, admin }: ContractProject, email: string) {
  await admin.callOperation('requestSignInCode', { body: { email, language: 'zh' } });
  const code = await server.getSignInCode(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return {
    sendRightCode: () => admin.callOperation('verifySignInCode', { body: { email, code } }),
    sendWrongCode: () =>
      admin.callOperation('verifySignInCode', { body: { email, code: wrongCode } }),
  };
}

const CASES: ContractCase[] = [
  ['a health check', 'success', ({ admin }) => admin.callOperation('getHealth')],
  [
    'the first sign-in of an address that was invited in upper case',
    'success',
    async project => {
      const { admin, projectId } = project;
      const email = `${randomUUID()}@example.com`;
      await admin.callOperation('saveMember', {
        id: randomUUID(),
        body: { projectId, role: 'contractor', inviteEmail: `${email.toUpperCase()} ` },
      });
      await (await requestCode(project, email)).sendRightCode();
      await admin.callOperation('listMembers', { id: projectId });
    },
  ],
  [
    'a sign-in code for an address that the mail server refuses',
    'validation_failed',
    project => requestCode(project, REFUSED_EMAIL),
  ],
  [
    'a sign-in code used twice',
    'code_invalid',
    async project => {
      const { sendRightCode } = await requestCode(project, project.contractor.email);
      await sendRightCode();
      await sendRightCode();
    },
  ],
  [
    'the right code after five wrong ones',
    'code_expired',
    async project => {
      const { sendRightCode, sendWrongCode } = await requestCode(project, project.contractor.email);
      for (let count = 0; count < 5; count += 1)
        await expect(sendWrongCode()).rejects.toMatchObject({ code: 'code_invalid' });
      await sendRightCode();
    },
  ],
  [
    'a request after sign-out',
    'unauthenticated',
    async ({ admin }) => {
      await admin.callOperation('signOut');
      await admin.callOperation('getCurrentUser');
    },
  ],
  [
    'a request after signing out the other devices',
    'success',
    async ({ admin }) => {
      await admin.callOperation('signOutOtherDevices');
      await admin.callOperation('getCurrentUser');
    },
  ],
  [
    'a profile change',
    'success',
    async ({ contractor, projectId }) => {
      await contractor.callOperation('updateProfile', {
        body: { displayName: ' Li Wei ', isDigestEnabled: false },
      });
      await contractor.callOperation('getCurrentUser');
      await contractor.callOperation('listChanges', { id: projectId });
    },
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});
