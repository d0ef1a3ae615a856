import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { getBuildNumber, getModel, getVersion } from 'react-native-device-info';

import type { OperatingSystem } from '../../application/ports/OperatingSystem';

export const nativeOperatingSystem: OperatingSystem = {
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
  getDeviceModel: getModel,
  getLanguageTag: () => getLocales()[0].languageTag,
  createUuid: randomUUID,
  copyToClipboard: async text => {
    await setStringAsync(text);
  },
  openAppSettings: () => Linking.openSettings(),
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
