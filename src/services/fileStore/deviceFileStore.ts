import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

const PARTIAL_SUFFIX = '.partial';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createDeviceFileStore(rootDirectory: Directory = Paths.document): FileStore {
  return {
    hasFile: async (path) => new File(rootDirectory, path).exists,
    readFile: (path) => new File(rootDirectory, path).bytes(),
    async writeFile(path, bytes) {
      const partialFile = new File(rootDirectory, `${path}${PARTIAL_SUFFIX}`);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      await partialFile.move(new File(rootDirectory, path), { overwrite: true });
    },
    deleteFile: async (path) => deleteIfPresent(new File(rootDirectory, path)),
    async listFileNames(directoryName) {
      const directory = new Directory(rootDirectory, directoryName);
      const names = directory.exists ? directory.list().map(({ name }) => name) : [];
      return names.filter((name) => !name.endsWith(PARTIAL_SUFFIX));
    },
  };
}
