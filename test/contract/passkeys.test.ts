import { randomUUID } from 'node:crypto';

import type { ContractProject } from './support/createContractProject';
import { type ContractCase, runOnBothServers } from './support/runOnBothServers';

function sendUnregisteredCredential({ admin }: ContractProject, challengeId: string) {
  const response = { clientDataJSON: 'e30', authenticatorData: 'e30', signature: 'e30' };
  return admin.callOperation('signInWithPasskey', {
    body: { challengeId, credential: { id: randomUUID(), response } },
  });
}

const CASES: ContractCase[] = [
  [
    'the question of passkey support',
    'success',
    ({ admin }) => admin.callOperation('getPasskeySupport'),
  ],
  ['an empty list of passkeys', 'success', ({ admin }) => admin.callOperation('listPasskeys')],
  [
    'the removal of an absent passkey',
    'success',
    ({ admin }) => admin.callOperation('deletePasskey', { id: randomUUID() }),
  ],
  [
    'the iOS association file',
    'not_found',
    ({ admin }) => admin.callOperation('getAppleAssociation'),
  ],
  [
    'the Android association file',
    'not_found',
    ({ admin }) => admin.callOperation('getAndroidAssociation'),
  ],
  [
    'a sign-in with an unregistered passkey',
    'passkey_unknown',
    async project => {
      const { challengeId } = await project.admin.callOperation('createPasskeySignInChallenge');
      await sendUnregisteredCredential(project, challengeId);
    },
  ],
  [
    'a sign-in with a registration challenge',
    'passkey_invalid',
    async project => {
      const { challengeId } = await project.admin.callOperation(
        'createPasskeyRegistrationChallenge',
      );
      await sendUnregisteredCredential(project, challengeId);
    },
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});
