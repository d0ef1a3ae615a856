import { nativePreferenceStorage } from '../nativePreferenceStorage';

jest.mock('expo-sqlite/kv-store', () => ({
  // As in the library, the methods depend on `this`.
  Storage: {
    valuesByKey: new Map<string, string>(),
    getItemSync(key: string) {
      return this.valuesByKey.get(key) ?? null;
    },
    setItemSync(key: string, value: string) {
      this.valuesByKey.set(key, value);
    },
  },
}));

it('reads a stored value synchronously', () => {
  nativePreferenceStorage.setItem('language', 'zh');

  expect(nativePreferenceStorage.getItem('language')).toBe('zh');
});

it('returns null for a missing key', () => {
  expect(nativePreferenceStorage.getItem('missing')).toBeNull();
});
