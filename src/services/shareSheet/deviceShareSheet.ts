import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet, StreamedFile } from './shareSheet';
import { deleteIfPresent } from '../fileStore/deviceFileStore';

/** Each copy lies in `shared/<creation time>/`, so that it keeps its name and its age is known after a restart. */
const COPY_DIRECTORY_NAME = 'shared';

/** An Android share target, such as a mail or cloud app, may read the file after `shareAsync` has resolved. */
export const COPY_LIFETIME_MS = 10 * 60_000;

async function writeCopy(file: File, writeContent: StreamedFile['writeContent']): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  await writeContent((bytes) => file.write(bytes, { append: true }));
}

export function createDeviceShareSheet(): ShareSheet {
  let openShareCount = 0;

  async function deleteExpiredFiles(): Promise<void> {
    const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME);
    if (openShareCount > 0 || !directory.exists) return;
    for (const entry of directory.list()) {
      const isInUse = Platform.OS === 'android' && Math.abs(Date.now() - Number(entry.name)) < COPY_LIFETIME_MS;
      if (!isInUse) entry.delete();
    }
  }

  async function shareStreamedFile({ name, mimeType, writeContent }: StreamedFile): Promise<void> {
    const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME, String(Date.now()));
    const file = new File(directory, name);
    openShareCount += 1;
    try {
      await writeCopy(file, writeContent);
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      deleteIfPresent(directory);
      throw error;
    } finally {
      openShareCount -= 1;
    }
    // The next launch or foreground repeats a deletion that fails or that the process does not live to see.
    if (Platform.OS === 'android') setTimeout(() => void Promise.allSettled([deleteExpiredFiles()]), COPY_LIFETIME_MS);
    else deleteIfPresent(directory);
  }

  return {
    shareStreamedFile,
    deleteExpiredFiles,
    shareFile: ({ bytes, ...file }) =>
      shareStreamedFile({ ...file, writeContent: async (appendBytes) => appendBytes(bytes) }),
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
