import { randomUUID } from 'node:crypto';

import type { Geolocator, PositionResult } from '../../src/shared/application/ports/Geolocator';
import type { OperatingSystem } from '../../src/shared/application/ports/OperatingSystem';
import type { PreferenceStorage } from '../../src/shared/application/ports/PreferenceStorage';
import type { SessionStorage } from '../../src/shared/application/ports/SessionStorage';

export class FakeOperatingSystem implements OperatingSystem {
  languageTag = 'en-GB';
  clipboardText = '';
  colorScheme = 'system';
  hasOpenedAppSettings = false;

  getAppVersion = () => '1.0.0';
  getDeviceModel = () => 'Pixel 9';
  getLanguageTag = () => this.languageTag;
  createUuid = (): string => randomUUID();

  copyToClipboard = async (text: string) => {
    this.clipboardText = text;
  };

  openAppSettings = async () => {
    this.hasOpenedAppSettings = true;
  };

  setColorScheme = (colorScheme: string) => {
    this.colorScheme = colorScheme;
  };
}

export class FakeGeolocator implements Geolocator {
  outcome: PositionResult = { status: 'found', position: { lat: 30.274085, lng: 120.15507 } };

  async getCurrentPosition(): Promise<PositionResult> {
    return this.outcome;
  }
}

export class FakeSessionStorage implements SessionStorage {
  serializedSession: string | null = null;

  async readSession(): Promise<string | null> {
    return this.serializedSession;
  }

  async writeSession(serializedSession: string): Promise<void> {
    this.serializedSession = serializedSession;
  }

  async clearSession(): Promise<void> {
    this.serializedSession = null;
  }
}

export function createFakePreferenceStorage(): PreferenceStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: key => valueByKey.get(key) ?? null,
    setItem: (key, value) => void valueByKey.set(key, value),
  };
}
