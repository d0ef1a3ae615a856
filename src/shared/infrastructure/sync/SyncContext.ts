import type { Services } from '../../application/ports/Services';
import type { ApiClient } from '../api/ApiClient';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { AttachmentStore } from '../files/AttachmentStore';
import type { ServerClock } from './ServerClock';
import type { SyncStatusStore } from './SyncStatusStore';

/** What a push or a pull works with. All of it belongs to one user. */
export interface SyncContext extends Pick<Services, 'clock' | 'fileStore'> {
  api: ApiClient;
  database: LocalDatabase;
  attachmentStore: AttachmentStore;
  serverClock: ServerClock;
  statusStore: SyncStatusStore;
  /** Makes every screen read the database again. */
  notifyDataChanged: () => void;
}
