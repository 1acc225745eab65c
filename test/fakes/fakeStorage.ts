import type { FileStore } from '../../src/services/fileStore/fileStore';
import type { KeyValueStore } from '../../src/services/keyValueStore/keyValueStore';
import type { SecretStore } from '../../src/services/secretStore/secretStore';

export type FakeKeyValueStore = KeyValueStore & { items: Map<string, string> };
export type FakeSecretStore = SecretStore & { secrets: Map<string, string> };
export type FakeFileStore = FileStore & { files: Map<string, Uint8Array> };

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakeSecretStore(): FakeSecretStore {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (name) => secrets.get(name) ?? null,
    setSecret: async (name, value) => void secrets.set(name, value),
  };
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    hasFile: async (path) => files.has(path),
    async readFile(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`File ${path} does not exist`);
      return bytes;
    },
    writeFile: async (path, bytes) => void files.set(path, bytes),
    deleteFile: async (path) => void files.delete(path),
    listFileNames: async (directory) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
  };
}
