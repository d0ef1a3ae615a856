import { setStringAsync } from 'expo-clipboard';
import { Appearance } from 'react-native';

import { nativeOperatingSystem } from '../nativeOperatingSystem';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'zh-Hans-CN' }, { languageTag: 'en-GB' }],
}));
jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '7',
  getModel: jest.fn(),
  getVersion: () => '1.2.0',
}));

it('adds the build number to the version', () => {
  expect(nativeOperatingSystem.getAppVersion()).toBe('1.2.0 (7)');
});

it('returns the first of the preferred languages', () => {
  expect(nativeOperatingSystem.getLanguageTag()).toBe('zh-Hans-CN');
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('passes the color scheme %s to React Native as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeOperatingSystem.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('rejects when the clipboard is unavailable', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('clipboard unavailable'));

  await expect(nativeOperatingSystem.copyToClipboard('K1+200')).rejects.toThrow('unavailable');
});
