/** A temporary plaintext copy of a file that the user picked. The caller must call `discardFile`. */
export interface PickedFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
  uri: string;
  readBytes: () => Promise<Uint8Array>;
  discardFile: () => Promise<void>;
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export interface FilePicker {
  pickDocument: (mimeTypes: string[]) => Promise<PickResult>;
  pickPhoto: (source: 'camera' | 'library') => Promise<PickResult>;
}
