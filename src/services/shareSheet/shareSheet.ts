export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A file that may not fit in memory. `writeContent` passes its parts to `appendBytes` in order. */
export interface StreamedFile extends Omit<SharedFile, 'bytes'> {
  writeContent: (appendBytes: (bytes: Uint8Array) => void) => Promise<void>;
}

export interface ShareSheet {
  /** Shares `file` through a temporary copy, which the implementation deletes. */
  shareFile: (file: SharedFile) => Promise<void>;
  shareStreamedFile: (file: StreamedFile) => Promise<void>;
  /** Deletes the temporary copies that no share target can still be reading. */
  deleteExpiredFiles: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}
