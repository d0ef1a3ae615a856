import type { PreferenceStorage } from '../../../shared/application/ports/PreferenceStorage';

function getStorageKey(userId: string): string {
  return `passkeyOffer.${userId}`;
}

function storeOfferState(
  storage: PreferenceStorage,
  userId: string,
  state: 'due' | 'dismissed',
): void {
  try {
    storage.setItem(getStorageKey(userId), state);
  } catch {
    // Full storage must not stop a sign-in. The offer is then skipped or repeated.
  }
}

/** Each user gets the offer once on each phone. */
export function schedulePasskeyOffer(storage: PreferenceStorage, userId: string): void {
  if (storage.getItem(getStorageKey(userId)) === null) storeOfferState(storage, userId, 'due');
}

export function isPasskeyOfferDue(storage: PreferenceStorage, userId: string): boolean {
  return storage.getItem(getStorageKey(userId)) === 'due';
}

export function dismissPasskeyOffer(storage: PreferenceStorage, userId: string): void {
  storeOfferState(storage, userId, 'dismissed');
}
