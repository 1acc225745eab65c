import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from './deviceFileStore';

// jest-expo backs expo-file-system with an in-memory file system.
let directoryCount = 0;

function createStore() {
  directoryCount += 1;
  const rootDirectory = new Directory(Paths.document, `root-${directoryCount}`);
  return { rootDirectory, fileStore: createDeviceFileStore(rootDirectory) };
}

afterEach(() => jest.restoreAllMocks());

test('a write creates its directory and replaces earlier content', async () => {
  const { fileStore } = createStore();
  await fileStore.writeFile('backups/a', Uint8Array.of(1, 2, 3));

  await fileStore.writeFile('backups/a', Uint8Array.of(4));

  expect([...(await fileStore.readFile('backups/a'))]).toEqual([4]);
});

test('a write that stops before the rename leaves no visible file', async () => {
  const { fileStore } = createStore();
  jest.spyOn(File.prototype, 'moveSync').mockImplementationOnce(() => {
    throw new Error('Terminated');
  });

  await expect(fileStore.writeFile('backups/a', Uint8Array.of(1))).rejects.toThrow('Terminated');

  expect(await fileStore.listFileNames('backups')).toEqual([]);
});

test('the next write removes what an interrupted one left', async () => {
  const { fileStore, rootDirectory } = createStore();
  new File(rootDirectory, 'backups/write.partial').create({ intermediates: true });

  await fileStore.writeFile('backups/b', Uint8Array.of(1));

  expect(new Directory(rootDirectory, 'backups').list().map(({ name }) => name)).toEqual(['b']);
});

test('an absent file or directory is no error', async () => {
  const { fileStore } = createStore();

  await fileStore.deleteFile('backups/a');

  expect(await fileStore.listFileNames('backups')).toEqual([]);
});
