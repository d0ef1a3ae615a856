import { randomUUID } from 'node:crypto';

import type { ContractProject } from './support/createContractProject';
import { type ContractCase, runOnBothServers } from './support/runOnBothServers';
import { REFUSED_EMAIL } from './support/servers';

async function requestCode({ server, admin }: ContractProject, email: string) {
  await admin.call('requestSignInCode', { body: { email, language: 'zh' } });
  const code = await server.getSignInCode(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return {
    sendRightCode: () => admin.call('verifySignInCode', { body: { email, code } }),
    sendWrongCode: () => admin.call('verifySignInCode', { body: { email, code: wrongCode } }),
  };
}

const CASES: ContractCase[] = [
  ['a health check', 'success', ({ admin }) => admin.call('getHealth')],
  [
    'the first sign-in of an address that was invited in upper case',
    'success',
    async project => {
      const { admin, projectId } = project;
      const email = `${randomUUID()}@example.com`;
      await admin.call('saveMember', {
        id: randomUUID(),
        body: { projectId, role: 'contractor', inviteEmail: `${email.toUpperCase()} ` },
      });
      await (await requestCode(project, email)).sendRightCode();
      await admin.call('listMembers', { id: projectId });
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
      await admin.call('signOut');
      await admin.call('getCurrentUser');
    },
  ],
  [
    'a request after signing out the other devices',
    'success',
    async ({ admin }) => {
      await admin.call('signOutOtherDevices');
      await admin.call('getCurrentUser');
    },
  ],
  [
    'a profile change',
    'success',
    async ({ contractor, projectId }) => {
      await contractor.call('updateProfile', {
        body: { displayName: ' Li Wei ', isDigestEnabled: false },
      });
      await contractor.call('getCurrentUser');
      await contractor.call('listChanges', { id: projectId });
    },
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});
