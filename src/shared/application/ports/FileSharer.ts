export interface ShareRequest {
  /** A FileStore path. */
  path: string;
  /** The name that the recipient sees. The adapter replaces characters that file systems refuse. */
  fileName: string;
  mimeType: string;
}

export interface FileSharer {
  /** Opens the system's share sheet. Resolves on cancellation too. */
  shareFile(request: ShareRequest): Promise<void>;
}
