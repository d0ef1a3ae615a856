import type { Services } from '../../src/shared/application/ports/Services';
import type { Session } from '../../src/shared/domain/models';
import type { TestUser } from '../fake-server/FakeServer';
import type { HttpServer } from '../fake-server/http';
import { createHttpAdapter } from './createHttpAdapter';
import { FakeAlertScheduler } from './FakeAlertScheduler';
import { FakeClock } from './FakeClock';
import { FakeDeviceEvents } from './FakeDeviceEvents';
import {
  createFakeFileSharer,
  createFakeJpegEncoder,
  createFakePdfThumbnailer,
} from './fakeFileServices';
import { FakeFileStore } from './FakeFileStore';
import { FakeNetwork } from './FakeNetwork';
import { FakePasskeyAuthenticator } from './FakePasskeyAuthenticator';
import { FakeDocumentPicker, FakePhotoPicker } from './fakePickers';
import { FakeSqlite } from './FakeSqlite';
import {
  createFakePreferenceStorage,
  FakeGeolocator,
  FakeOperatingSystem,
  FakeSessionStorage,
} from './fakeSystemServices';
import { createFakeViews } from './fakeViews';

export type FakePhone = ReturnType<typeof createPhone>;

/** Returns one phone's Services. Its storage outlives the app, and holds `user`'s session if given. */
export function createPhone(server: HttpServer & { clock: FakeClock }, user?: TestUser) {
  const network = new FakeNetwork(server);
  const fileStore = new FakeFileStore(network);
  const sqlite = new FakeSqlite();
  const sessionStorage = new FakeSessionStorage();

  const services = {
    apiUrl: 'https://api.kilopost.test',
    httpAdapter: createHttpAdapter(network, fileStore),
    openSqliteClient: (name: string) => sqlite.openClient(name),
    alertScheduler: new FakeAlertScheduler(),
    /** Follows the server's clock. Moving it makes the phone's time wrong. */
    clock: new FakeClock(server.clock),
    deviceEvents: new FakeDeviceEvents(),
    documentPicker: new FakeDocumentPicker(fileStore),
    fileSharer: createFakeFileSharer(fileStore),
    fileStore,
    geolocator: new FakeGeolocator(),
    jpegEncoder: createFakeJpegEncoder(fileStore),
    operatingSystem: new FakeOperatingSystem(),
    passkeyAuthenticator: new FakePasskeyAuthenticator(),
    pdfThumbnailer: createFakePdfThumbnailer(fileStore),
    photoPicker: new FakePhotoPicker(fileStore),
    preferenceStorage: createFakePreferenceStorage(),
    sessionStorage,
    views: createFakeViews(fileStore),
  } satisfies Services;

  function storeSession({ token, ...account }: TestUser): void {
    sessionStorage.serializedSession = JSON.stringify({ token, user: account } satisfies Session);
  }

  function getSession(): Session {
    if (!sessionStorage.serializedSession) throw new Error('the phone has no session');
    return JSON.parse(sessionStorage.serializedSession) as Session;
  }

  function setStorageFull(isFull: boolean): void {
    fileStore.isFull = isFull;
    sqlite.failingStatementPattern = isFull ? /^\s*(insert|update)/i : null;
  }

  if (user) storeSession(user);
  return {
    ...services,
    serverClock: server.clock,
    network,
    sqlite,
    storeSession,
    getSession,
    setStorageFull,
  };
}
