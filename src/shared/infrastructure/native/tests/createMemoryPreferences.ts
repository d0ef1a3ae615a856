import type { PreferenceStorage } from '../../../application/ports/PreferenceStorage';

export function createMemoryPreferences(): PreferenceStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
}
