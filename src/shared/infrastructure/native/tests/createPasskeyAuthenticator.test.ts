import { Passkey, type PasskeyGetResult } from 'react-native-passkey';

import { createPasskeyAuthenticator } from '../createPasskeyAuthenticator';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn(), isSupported: () => true },
}));

const authenticator = createPasskeyAuthenticator('kilopost.invalid');

it.each([
  ['kilopost.invalid', true],
  ['', false],
  [undefined, false],
])('with the domain %j, isSupported returns %s', (domain, expected) => {
  expect(createPasskeyAuthenticator(domain).isSupported()).toBe(expected);
});

it('returns the credential', async () => {
  jest.mocked(Passkey.get).mockResolvedValue({ id: 'a' } as PasskeyGetResult);

  expect(await authenticator.getCredential({})).toEqual({
    status: 'completed',
    credential: { id: 'a' },
  });
});

it.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noCredential'],
  ['CredentialAlreadyExists', 'alreadyRegistered'],
])('maps %s to %s', async (error, status) => {
  jest.mocked(Passkey.create).mockRejectedValue({ error });

  expect(await authenticator.createCredential({})).toEqual({ status });
});

it('rejects with an Error on any other failure', async () => {
  jest.mocked(Passkey.get).mockRejectedValue({ error: 'BadConfiguration', message: 'No domain' });

  await expect(authenticator.getCredential({})).rejects.toThrow('BadConfiguration: No domain');
});
