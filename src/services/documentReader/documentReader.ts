export interface DocumentFile {
  /** A `file://` URI. */
  uri: string;
  kind: 'pdf' | 'image';
}

export type ReadResult = { status: 'read'; text: string } | { status: 'passwordProtected' };

/** Turns a document into text on the device. */
export interface DocumentReader {
  /** Rejects when the file is damaged. `text` has one line per printed line and is empty when nothing is legible. */
  readText: (file: DocumentFile) => Promise<ReadResult>;
}
