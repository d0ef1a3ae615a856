import type { PreferenceStorage } from '../application/ports/PreferenceStorage';

type UserIds = [firstId: string, ...laterIds: string[]];

/**
 * Records `userId` as an id of `email`, and returns all that the address has had on this phone. A
 * server restored from a backup that predates the account gives it a new id at its next sign-in.
 * `email` must come from a session, which proves that the server has verified it.
 */
export function registerUserId(
  preferenceStorage: PreferenceStorage,
  email: string,
  userId: string,
): UserIds {
  const key = `userIds:${email}`;
  const storedIds = JSON.parse(preferenceStorage.getItem(key) ?? '[]') as string[];
  if (storedIds.includes(userId)) return storedIds as UserIds;

  const userIds = storedIds.concat(userId) as UserIds;
  try {
    preferenceStorage.setItem(key, JSON.stringify(userIds));
  } catch {
    // A full disk must not keep the user from their records. The next launch stores the id.
  }
  return userIds;
}
