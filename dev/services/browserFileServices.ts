import type { FilePicker, PickResult } from '../../src/services/filePicker/filePicker';
import type { FileStore } from '../../src/services/fileStore/fileStore';
import type { Services } from '../../src/services/services';
import type { SharedFile } from '../../src/services/shareSheet/shareSheet';
import type { FakeServices } from '../../test/fakes/fakeServices';
import { storageFaults } from '../storageFaults';

const CACHE_NAME = 'rondo-files';

function createPickResult(file: File): PickResult {
  const uri = URL.createObjectURL(file);
  return {
    status: 'picked',
    file: {
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
      uri,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      readRange: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
      discardFile: async () => URL.revokeObjectURL(uri),
    },
  };
}

function pickFile(mimeTypes: string[]): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join(',') });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ? createPickResult(input.files[0]) : { status: 'cancelled' });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.click();
  });
}

const browserFilePicker: FilePicker = {
  pickDocument: pickFile,
  pickPhoto: () => pickFile(['image/*']),
  deleteAbandonedFiles: async () => undefined,
};

/** Keeps the files in Cache Storage, which survives a reload and replaces an entry atomically. */
function createBrowserFileStore(): FileStore {
  const cache = caches.open(CACHE_NAME);
  return {
    hasFile: async (path) => (await (await cache).match(`/${path}`)) !== undefined,
    async readFile(path) {
      const response = await (await cache).match(`/${path}`);
      if (!response) throw new Error(`File ${path} does not exist`);
      return new Uint8Array(await response.arrayBuffer());
    },
    async writeFile(path, bytes) {
      if (storageFaults.getState().isDiskFull) throw new Error(`No space is left for ${path}`);
      await (await cache).put(`/${path}`, new Response(new Uint8Array(bytes)));
    },
    deleteFile: async (path) => void (await (await cache).delete(`/${path}`)),
    async listFileNames(directory) {
      const prefix = `/${directory}/`;
      const paths = (await (await cache).keys()).map(({ url }) => decodeURIComponent(new URL(url).pathname));
      return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
    },
  };
}

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function createBrowserFileServices(fakes: FakeServices): Partial<Services> {
  return {
    filePicker: browserFilePicker,
    fileStore: createBrowserFileStore(),
    shareSheet: {
      ...fakes.shareSheet,
      async shareFile(file) {
        await fakes.shareSheet.shareFile(file);
        downloadFile(file);
      },
      async shareStreamedFile(file) {
        await fakes.shareSheet.shareStreamedFile(file);
        fakes.shareSheet.sharedFiles.slice(-1).forEach(downloadFile);
      },
    },
  };
}
