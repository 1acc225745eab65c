import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

/** Writes are synchronous, so one temporary file per directory suffices and the next write replaces a stale one. */
const PARTIAL_FILE_NAME = 'write.partial';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createDeviceFileStore(rootDirectory: Directory = Paths.document): FileStore {
  return {
    hasFile: async (path) => new File(rootDirectory, path).exists,
    readFile: (path) => new File(rootDirectory, path).bytes(),
    async writeFile(path, bytes) {
      const file = new File(rootDirectory, path);
      const partialFile = new File(file.parentDirectory, PARTIAL_FILE_NAME);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      partialFile.moveSync(file, { overwrite: true });
    },
    deleteFile: async (path) => deleteIfPresent(new File(rootDirectory, path)),
    async listFileNames(directoryName) {
      const directory = new Directory(rootDirectory, directoryName);
      const names = directory.exists ? directory.list().map(({ name }) => name) : [];
      return names.filter((name) => !name.endsWith('.partial'));
    },
  };
}
