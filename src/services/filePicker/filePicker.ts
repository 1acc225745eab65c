/** A temporary plaintext copy of a file that the user picked. The caller must call `discardFile`. */
export interface PickedFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
  uri: string;
  readBytes: () => Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array>;
  discardFile: () => Promise<void>;
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export interface FilePicker {
  pickDocument: (mimeTypes: string[]) => Promise<PickResult>;
  pickPhoto: (source: 'camera' | 'library') => Promise<PickResult>;
  /** Deletes the copies that an earlier process left behind. Does nothing once this process has opened a picker. */
  deleteAbandonedFiles: () => Promise<void>;
}
