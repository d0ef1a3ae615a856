import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type {
  ByteRange,
  DownloadRequest,
  DownloadResponse,
  FileStore,
} from '../../src/shared/application/ports/FileStore';
import { computeSha256 } from '../support/sampleFiles';
import type { FakeNetwork } from './FakeNetwork';

export class FakeFileStore implements FileStore {
  readonly bytesByPath = new Map<string, Uint8Array>();
  /** The system may empty this directory at any time. */
  readonly temporaryBytesByUri = new Map<string, Uint8Array>();
  isFull = false;
  private readonly network: FakeNetwork;
  private directoryUri = 'file:///documents/';

  constructor(network: FakeNetwork) {
    this.network = network;
  }

  /** Invalidates every earlier URI, as an iOS update does. */
  relocateDirectory(): void {
    this.directoryUri = `file:///${randomUUID()}/documents/`;
  }

  /** Returns the new file's URI. */
  createTemporaryFile(bytes: Uint8Array): string {
    const uri = `file:///temporary/${randomUUID()}`;
    this.temporaryBytesByUri.set(uri, bytes);
    return uri;
  }

  findBytesByUri(uri: string): Uint8Array | undefined {
    return uri.startsWith(this.directoryUri)
      ? this.bytesByPath.get(uri.slice(this.directoryUri.length))
      : this.temporaryBytesByUri.get(uri);
  }

  async getUri(path: string): Promise<string> {
    return this.directoryUri + path;
  }

  async getSize(path: string): Promise<number | null> {
    return this.bytesByPath.get(path)?.length ?? null;
  }

  async listFileNames(directoryPath: string): Promise<string[]> {
    return [...this.bytesByPath.keys()]
      .filter(path => path.startsWith(`${directoryPath}/`))
      .map(path => path.slice(directoryPath.length + 1))
      .filter(name => !name.includes('/'));
  }

  async readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
    const bytes = this.bytesByPath.get(path);
    if (!bytes) throw new Error(`ENOENT: no such file ${path}`);
    return range ? bytes.slice(range.offset, range.offset + range.length) : bytes.slice();
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (this.isFull) throw new Error(`ENOSPC: no space left on device, write ${path}`);
    this.bytesByPath.set(path, new Uint8Array(bytes));
  }

  async importFile(temporaryUri: string, path: string): Promise<void> {
    const bytes = this.temporaryBytesByUri.get(temporaryUri);
    if (!bytes) throw new Error(`ENOENT: no such file ${temporaryUri}`);
    await this.writeBytes(path, bytes);
    this.temporaryBytesByUri.delete(temporaryUri);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeBytes(targetPath, await this.readBytes(sourcePath));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.copyFile(sourcePath, targetPath);
    await this.deleteFile(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.bytesByPath.delete(path);
  }

  async computeSha256(path: string): Promise<string> {
    return computeSha256(await this.readBytes(path));
  }

  async appendFilePart(formData: FormData, path: string): Promise<void> {
    formData.append('file', await this.getUri(path));
  }

  async downloadFile({
    url,
    headers,
    path,
    onProgress,
  }: DownloadRequest): Promise<DownloadResponse> {
    const { pathname, search } = new URL(url);
    const { body, ...response } = await this.network.sendRequest(
      { method: 'GET', url: pathname + search, headers: Object.fromEntries(new Headers(headers)) },
      onProgress,
    );
    await this.writeBytes(path, typeof body === 'string' ? Buffer.from(body) : body);
    onProgress?.(1);
    return response;
  }

  async readBundledFont(fileName: string): Promise<Uint8Array> {
    return new Uint8Array(readFileSync(join(__dirname, '../../assets/fonts', fileName)));
  }
}
