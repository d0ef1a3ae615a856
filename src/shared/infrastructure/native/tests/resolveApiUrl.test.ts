import { resolveApiUrl } from '../resolveApiUrl';
import { runOnAndroid } from './runOnAndroid';

it('returns the configured address without a trailing slash', () => {
  expect(resolveApiUrl('https://api.invalid/', false)).toBe('https://api.invalid');
});

it.each([undefined, '', 'http://api.invalid'])('refuses %j in a release build', configuredUrl => {
  expect(() => resolveApiUrl(configuredUrl, false)).toThrow('EXPO_PUBLIC_API_URL');
});

it('defaults to the host of the iOS simulator in a debug build', () => {
  expect(resolveApiUrl('', true)).toBe('http://localhost:3000');
});

describe('on Android', () => {
  runOnAndroid();

  it('defaults to the host of the emulator in a debug build', () => {
    expect(resolveApiUrl(undefined, true)).toBe('http://10.0.2.2:3000');
  });
});
