import axios from 'axios';

import type { Services } from '../shared/application/ports/Services';
import { createAlertScheduler } from '../shared/infrastructure/native/createAlertScheduler';
import { createDeviceEvents } from '../shared/infrastructure/native/createDeviceEvents';
import { createPasskeyAuthenticator } from '../shared/infrastructure/native/createPasskeyAuthenticator';
import { createSessionStorage } from '../shared/infrastructure/native/createSessionStorage';
import { nativeDocumentPicker } from '../shared/infrastructure/native/nativeDocumentPicker';
import { nativeFileSharer } from '../shared/infrastructure/native/nativeFileSharer';
import { nativeFileStore } from '../shared/infrastructure/native/nativeFileStore';
import { nativeGeolocator } from '../shared/infrastructure/native/nativeGeolocator';
import { nativeJpegEncoder } from '../shared/infrastructure/native/nativeJpegEncoder';
import { nativeOperatingSystem } from '../shared/infrastructure/native/nativeOperatingSystem';
import { nativePdfThumbnailer } from '../shared/infrastructure/native/nativePdfThumbnailer';
import { nativePhotoPicker } from '../shared/infrastructure/native/nativePhotoPicker';
import { nativePreferenceStorage } from '../shared/infrastructure/native/nativePreferenceStorage';
import { nativeViews } from '../shared/infrastructure/native/nativeViews';
import { openNativeSqliteClient } from '../shared/infrastructure/native/openNativeSqliteClient';
import { resolveApiUrl } from '../shared/infrastructure/native/resolveApiUrl';

/** The bundler replaces each `process.env.EXPO_PUBLIC_*` with its value at build time. */
export function createNativeServices(): Services {
  return {
    apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__),
    // Only XMLHttpRequest streams a file part from disk and reports upload progress.
    httpAdapter: axios.getAdapter('xhr'),
    openSqliteClient: openNativeSqliteClient,
    alertScheduler: createAlertScheduler(nativePreferenceStorage),
    clock: { getTimeMs: () => Date.now() },
    deviceEvents: createDeviceEvents(),
    documentPicker: nativeDocumentPicker,
    fileSharer: nativeFileSharer,
    fileStore: nativeFileStore,
    geolocator: nativeGeolocator,
    jpegEncoder: nativeJpegEncoder,
    operatingSystem: nativeOperatingSystem,
    passkeyAuthenticator: createPasskeyAuthenticator(process.env.EXPO_PUBLIC_PASSKEY_DOMAIN),
    pdfThumbnailer: nativePdfThumbnailer,
    photoPicker: nativePhotoPicker,
    preferenceStorage: nativePreferenceStorage,
    sessionStorage: createSessionStorage(nativePreferenceStorage),
    views: nativeViews,
  };
}
