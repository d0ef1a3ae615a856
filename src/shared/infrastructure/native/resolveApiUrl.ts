import { Platform } from 'react-native';

/** Validates EXPO_PUBLIC_API_URL. A debug build defaults to the host of the simulator or emulator. */
export function resolveApiUrl(configuredUrl: string | undefined, isDebugBuild: boolean): string {
  const apiUrl = configuredUrl?.replace(/\/+$/, '') ?? '';
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`a release build needs an https EXPO_PUBLIC_API_URL, received "${apiUrl}"`);
  }
  return apiUrl || `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;
}
