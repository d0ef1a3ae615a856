import type { AxiosAdapter } from 'axios';

import type { AlertScheduler } from './AlertScheduler';
import type { Clock } from './Clock';
import type { DeviceEvents } from './DeviceEvents';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSharer } from './FileSharer';
import type { FileStore } from './FileStore';
import type { Geolocator } from './Geolocator';
import type { JpegEncoder } from './JpegEncoder';
import type { OperatingSystem } from './OperatingSystem';
import type { PasskeyAuthenticator } from './PasskeyAuthenticator';
import type { PdfThumbnailer } from './PdfThumbnailer';
import type { PhotoPicker } from './PhotoPicker';
import type { PlatformViews } from './PlatformViews';
import type { PreferenceStorage } from './PreferenceStorage';
import type { SessionStorage } from './SessionStorage';
import type { SqliteClient } from './SqliteClient';

/** Everything that the app needs from the device. Each entry point hands in its own. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** Opens or creates a database. The same `name` gives the same connection. */
  openSqliteClient(name: string): Promise<SqliteClient>;
  alertScheduler: AlertScheduler;
  clock: Clock;
  deviceEvents: DeviceEvents;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  fileStore: FileStore;
  geolocator: Geolocator;
  jpegEncoder: JpegEncoder;
  operatingSystem: OperatingSystem;
  passkeyAuthenticator: PasskeyAuthenticator;
  pdfThumbnailer: PdfThumbnailer;
  photoPicker: PhotoPicker;
  preferenceStorage: PreferenceStorage;
  sessionStorage: SessionStorage;
  views: PlatformViews;
}
