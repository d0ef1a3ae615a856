export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  onProgress?: (fraction: number) => void;
}

export interface DownloadResponse {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, string>;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * Files in the app's document directory. Every `path` is relative to it, because iOS moves the
 * directory on an update. A write creates the parent directories and replaces an existing file.
 */
export interface FileStore {
  /** Returns a URI that an Image or a PdfView can load. Never store it. */
  getUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null when there is no such file. */
  getSize(path: string): Promise<number | null>;
  /** Returns the names of the files in `directoryPath`, or none when it does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a temporary file, such as a picker's result, to `path`. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when there is no such file. */
  deleteFile(path: string): Promise<void>;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Adds the file as the `file` part of `formData`, to be streamed by the HTTP client. */
  appendFilePart(formData: FormData, path: string, mimeType: string): Promise<void>;
  /** Streams a response body to `path`. Rejects on a network failure, not on an HTTP error. */
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
  /** Returns the bytes of a file in assets/fonts, such as `Inter-Regular.ttf`. */
  readBundledFont(fileName: string): Promise<Uint8Array>;
}
