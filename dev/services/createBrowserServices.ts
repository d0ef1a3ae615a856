import { KeyboardAvoidingView, ScrollView } from 'react-native';

import type { FileSharer } from '../../src/shared/application/ports/FileSharer';
import type { Geolocator } from '../../src/shared/application/ports/Geolocator';
import type { OperatingSystem } from '../../src/shared/application/ports/OperatingSystem';
import type { Services } from '../../src/shared/application/ports/Services';
import { API_URL } from '../devApi';
import { readPreviewSettings } from '../previewSettings';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { browserFileStore } from './browserFileStore';
import { browserJpegEncoder } from './browserJpegEncoder';
import { browserDeviceEvents, browserHttpAdapter } from './browserNetwork';
import { browserPasskeyAuthenticator } from './browserPasskeys';
import { browserPdfThumbnailer } from './browserPdf';
import { BrowserPdfView } from './BrowserPdfView';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { openBrowserSqliteClient } from './browserSqlite';
import { browserSessionStorage } from './browserStorage';
import { consoleAlertScheduler } from './consoleAlertScheduler';

const SITE_POSITION = { lat: 30.27415, lng: 103.51206 };

const fixedGeolocator: Geolocator = {
  getCurrentPosition: () =>
    Promise.resolve(
      readPreviewSettings().isLocationDenied
        ? { status: 'denied' }
        : { status: 'found', position: SITE_POSITION },
    ),
};

const downloadingFileSharer: FileSharer = {
  shareFile: async ({ path, fileName }) => {
    const href = await browserFileStore.getUri(path);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};

const browserOperatingSystem: OperatingSystem = {
  getAppVersion: () => 'preview',
  getDeviceModel: () => 'Preview phone',
  getLanguageTag: () => navigator.language,
  createUuid: () => crypto.randomUUID(),
  copyToClipboard: text => navigator.clipboard.writeText(text),
  openAppSettings: () =>
    Promise.resolve(
      alert('A phone opens its settings here. In the preview, use the panel’s switches.'),
    ),
  setColorScheme: colorScheme => {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  },
};

export function createBrowserServices(): Services {
  return {
    apiUrl: API_URL,
    httpAdapter: browserHttpAdapter,
    openSqliteClient: openBrowserSqliteClient,
    alertScheduler: consoleAlertScheduler,
    clock: { getTimeMs: () => Date.now() },
    deviceEvents: browserDeviceEvents,
    documentPicker: browserDocumentPicker,
    fileSharer: downloadingFileSharer,
    fileStore: browserFileStore,
    geolocator: fixedGeolocator,
    jpegEncoder: browserJpegEncoder,
    operatingSystem: browserOperatingSystem,
    passkeyAuthenticator: browserPasskeyAuthenticator,
    pdfThumbnailer: browserPdfThumbnailer,
    photoPicker: browserPhotoPicker,
    preferenceStorage: localStorage,
    sessionStorage: browserSessionStorage,
    views: {
      DateTimeDialog: BrowserDateTimeDialog,
      KeyboardAvoidingView,
      KeyboardAwareScrollView: ScrollView,
      PdfView: BrowserPdfView,
    },
  };
}
