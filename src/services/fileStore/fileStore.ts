/** Files in the app's private directory. `path` is `<directory>/<name>`. Callers encrypt the content. */
export interface FileStore {
  hasFile: (path: string) => Promise<boolean>;
  readFile: (path: string) => Promise<Uint8Array>;
  /**
   * Writes a temporary file and renames it, so that `path` never holds partial content. Replacing a file deletes it
   * before the rename, so a crash can leave `path` absent: data that must not be lost needs a new `path`.
   */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile: (path: string) => Promise<void>;
  listFileNames: (directory: string) => Promise<string[]>;
}
