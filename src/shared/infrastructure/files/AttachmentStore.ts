import { asc, eq, sql, sum } from 'drizzle-orm';

import type { Services } from '../../application/ports/Services';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import type { AttachedFile } from '../../domain/models';
import type { ApiClient } from '../api/ApiClient';
import type { LocalDatabase } from '../database/LocalDatabase';
import {
  cachedFileTable,
  draftTable,
  drawingTable,
  lostCopyTable,
  outboxTable,
} from '../database/schema';

const MAX_CACHE_BYTES = 1_024 * BYTES_PER_MEGABYTE;

/** The site builds from a current drawing without a signal, so it is kept outside the limit. */
const isEvictableCondition = sql`${cachedFileTable.attachmentId} not in (
  select ${drawingTable.fileAttachmentId} from ${drawingTable}
  where ${drawingTable.status} = 'current')`;

export type FileReference = Pick<AttachedFile, 'id' | 'kind'>;
export type FileVariant = 'thumbnail' | 'preview' | 'original';

export const MIME_TYPES: Record<FileReference['kind'], string> = {
  photo: 'image/jpeg',
  pdf: 'application/pdf',
};

export function getStoredFileName(file: FileReference, variant: FileVariant = 'original'): string {
  return `${file.id}.${variant}.${file.kind === 'pdf' && variant === 'original' ? 'pdf' : 'jpg'}`;
}

interface AttachmentStoreOptions extends Pick<Services, 'fileStore' | 'clock'> {
  directoryPath: string;
  database: LocalDatabase;
  api: ApiClient;
  /** Called after an eviction, which invalidates every path and URI of that file. */
  onFileEvicted?: (attachmentId: string) => void;
}

/**
 * One user's photos and PDFs. A path follows from the attachment's id, so none is stored. A file
 * with a `cached_files` row is also on the server; any other file is the only copy.
 */
export class AttachmentStore {
  private readonly options: AttachmentStoreOptions;
  private readonly directoryPath: string;
  private readonly downloadsByPath = new Map<string, Promise<void>>();

  constructor(options: AttachmentStoreOptions) {
    this.options = options;
    this.directoryPath = options.directoryPath;
  }

  getPath(file: FileReference, variant: FileVariant = 'original'): string {
    return `${this.directoryPath}/${getStoredFileName(file, variant)}`;
  }

  /** Returns a path for a generated file, which is deleted at the next launch. */
  getTemporaryPath(fileName: string): string {
    return `${this.directoryPath}/temporary-${fileName}`;
  }

  async hasFile(file: FileReference, variant: FileVariant = 'original'): Promise<boolean> {
    return Boolean(await this.options.fileStore.getSize(this.getPath(file, variant)));
  }

  isCached(file: FileReference, variant: FileVariant = 'original'): boolean {
    const condition = eq(cachedFileTable.fileName, getStoredFileName(file, variant));
    return (
      this.options.database.select().from(cachedFileTable).where(condition).get() !== undefined
    );
  }

  /** Records that the file can be fetched or rendered again, which allows its eviction. */
  markCached(file: FileReference & { sizeBytes: number }, variant: FileVariant = 'original'): void {
    const row = {
      fileName: getStoredFileName(file, variant),
      attachmentId: file.id,
      sizeBytes: file.sizeBytes,
      lastUsedAtMs: this.options.clock.getTimeMs(),
    };
    this.options.database
      .insert(cachedFileTable)
      .values(row)
      .onConflictDoUpdate({ target: cachedFileTable.fileName, set: row })
      .run();
  }

  /** Returns the file's path, and downloads the file first unless it is on the phone. */
  async fetchFile(
    file: FileReference,
    variant: FileVariant,
    onProgress?: (fraction: number) => void,
  ): Promise<string> {
    const path = this.getPath(file, variant);
    if (await this.hasFile(file, variant)) {
      this.markUsed(getStoredFileName(file, variant));
      return path;
    }
    const download =
      this.downloadsByPath.get(path) ??
      this.downloadFile(file, variant, onProgress).finally(() => this.downloadsByPath.delete(path));
    this.downloadsByPath.set(path, download);
    await download;
    return path;
  }

  /** Deletes what discarded drafts and interrupted downloads left. Call it before an editor opens. */
  async deleteOrphanedFiles(): Promise<void> {
    const { database, fileStore } = this.options;
    const cachedNames = new Set(
      database
        .select()
        .from(cachedFileTable)
        .all()
        .map(row => row.fileName),
    );
    for (const fileName of await fileStore.listFileNames(this.directoryPath)) {
      const [attachmentId = ''] = fileName.split('.');
      if (!cachedNames.has(fileName) && !this.isReferenced(attachmentId)) {
        await fileStore.deleteFile(`${this.directoryPath}/${fileName}`);
      }
    }
  }

  private markUsed(fileName: string): void {
    const { database, clock } = this.options;
    try {
      database
        .update(cachedFileTable)
        .set({ lastUsedAtMs: clock.getTimeMs() })
        .where(eq(cachedFileTable.fileName, fileName))
        .run();
    } catch {
      // The timestamp only orders evictions. A full disk must not prevent reading the file.
    }
  }

  private async downloadFile(
    file: FileReference,
    variant: FileVariant,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const { api, fileStore } = this.options;
    const path = this.getPath(file, variant);
    const temporaryPath = this.getTemporaryPath(getStoredFileName(file, variant));
    const query = variant === 'original' ? '' : `?size=${variant}`;
    try {
      await api.downloadFile(`/attachments/${file.id}${query}`, temporaryPath, onProgress);
      await fileStore.moveFile(temporaryPath, path);
    } finally {
      await fileStore.deleteFile(temporaryPath);
    }
    this.markCached({ ...file, sizeBytes: (await fileStore.getSize(path)) ?? 0 }, variant);
    await this.evictLeastRecentlyUsed();
  }

  /** Shrinks the cache, which downloads and confirmed uploads both fill, to its limit. */
  async evictLeastRecentlyUsed(): Promise<void> {
    const { database, fileStore, onFileEvicted } = this.options;
    const total = database
      .select({ sizeBytes: sum(cachedFileTable.sizeBytes) })
      .from(cachedFileTable)
      .where(isEvictableCondition)
      .get();
    let excessBytes = Number(total?.sizeBytes) - MAX_CACHE_BYTES;
    if (excessBytes <= 0) return;

    for (const row of database
      .select()
      .from(cachedFileTable)
      .where(isEvictableCondition)
      .orderBy(asc(cachedFileTable.lastUsedAtMs))
      .all()) {
      if (this.isReferenced(row.attachmentId)) continue;
      await fileStore.deleteFile(`${this.directoryPath}/${row.fileName}`);
      database.delete(cachedFileTable).where(eq(cachedFileTable.fileName, row.fileName)).run();
      onFileEvicted?.(row.attachmentId);
      excessBytes -= row.sizeBytes;
      if (excessBytes <= 0) return;
    }
  }

  private isReferenced(attachmentId: string): boolean {
    const references = this.options.database.all(sql`
      select 1 from ${draftTable} where instr(${draftTable.values}, ${attachmentId})
      union all select 1 from ${outboxTable} where instr(${outboxTable.payload}, ${attachmentId})
      union all select 1 from ${lostCopyTable} where instr(${lostCopyTable.data}, ${attachmentId})
      limit 1`);
    return references.length > 0;
  }
}
