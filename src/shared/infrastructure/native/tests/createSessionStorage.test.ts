import * as Keychain from 'react-native-keychain';

import { createFakePreferenceStorage } from '../../../../../test/fake-services/fakeSystemServices';
import { createSessionStorage } from '../createSessionStorage';

jest.mock('react-native-keychain', () => {
  let entry: { password: string } | false = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(async () => entry),
    setGenericPassword: jest.fn(async (_username, password) => (entry = { password })),
    resetGenericPassword: async () => (entry = false),
  };
});

async function createSignedInStorage() {
  const storage = createSessionStorage(createFakePreferenceStorage());
  await storage.writeSession('token');
  return storage;
}

it('reads the stored session', async () => {
  const storage = await createSignedInStorage();

  expect(await storage.readSession()).toBe('token');
});

it('returns null after the session is cleared', async () => {
  const storage = await createSignedInStorage();

  await storage.clearSession();

  expect(await storage.readSession()).toBeNull();
});

it('deletes the session of an earlier installation', async () => {
  await createSignedInStorage();

  expect(await createSessionStorage(createFakePreferenceStorage()).readSession()).toBeNull();
  expect(await Keychain.getGenericPassword()).toBe(false);
});

it('stores the session for this device only', async () => {
  await createSignedInStorage();

  expect(jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2]?.accessible).toMatch(
    /ThisDeviceOnly$/,
  );
});

it('keeps the session when the keychain is temporarily unreadable', async () => {
  const storage = await createSignedInStorage();
  jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce(new Error('locked'));

  await expect(storage.readSession()).rejects.toThrow('locked');
  expect(await storage.readSession()).toBe('token');
});

it('rejects when the keychain does not store the session', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(createSignedInStorage()).rejects.toThrow('did not store');
});
