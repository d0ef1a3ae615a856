import type { Unsubscribe } from '../../application/ports/DeviceEvents';

export interface UploadProgress {
  /** The file being sent, from 1. It is 0 before the first file and when there is none. */
  fileNumber: number;
  fileCount: number;
  /** Of the whole item, from 0 to 1. */
  fraction: number;
}

export interface SyncStatus {
  /** True when the latest request got no answer from the server. */
  isOffline: boolean;
  isSessionExpired: boolean;
  isPulling: boolean;
  /** True once the project list has been received since launch. */
  hasProjectList: boolean;
  pullError: Error | null;
}

export class SyncStatusStore {
  private readonly listeners = new Set<() => void>();
  private readonly uploadByItemId = new Map<string, UploadProgress>();
  private status: SyncStatus = {
    isOffline: false,
    isSessionExpired: false,
    isPulling: false,
    hasProjectList: false,
    pullError: null,
  };

  getStatus(): SyncStatus {
    return this.status;
  }

  updateStatus(fields: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...fields };
    this.listeners.forEach(listener => listener());
  }

  /** Returns null unless the outbox item is being sent. */
  findUpload(itemId: string): UploadProgress | null {
    return this.uploadByItemId.get(itemId) ?? null;
  }

  setUpload(itemId: string, progress: UploadProgress | null): void {
    if (progress) this.uploadByItemId.set(itemId, progress);
    else this.uploadByItemId.delete(itemId);
    this.listeners.forEach(listener => listener());
  }

  readonly addListener = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}
