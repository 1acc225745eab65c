import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickResult } from './filePicker';
import { deleteIfPresent } from '../fileStore/deviceFileStore';

/** The cache directories in which expo-document-picker and expo-image-picker put their copies. */
const COPY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

function readFileRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

function createPickResult(uri: string, name?: string | null, mimeType?: string): PickResult {
  const file = new File(uri);
  return {
    status: 'picked',
    file: {
      name: name ?? file.name,
      mimeType: mimeType ?? file.type,
      sizeBytes: file.size,
      uri,
      readBytes: () => file.bytes(),
      readRange: async (offset, byteCount) => readFileRange(file, offset, byteCount),
      discardFile: async () => deleteIfPresent(file),
    },
  };
}

/** iOS copies a picked document to `tmp/<bundle identifier>-Inbox`, beside `Library/Caches` in the app's container. */
function listInboxFiles(): (File | Directory)[] {
  const temporaryDirectory = new Directory(Paths.cache.parentDirectory.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory
    .list()
    .flatMap((entry) => (entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : []));
}

export function createDeviceFilePicker(): FilePicker {
  let hasOpenedPicker = false;
  return {
    async pickDocument(mimeTypes) {
      hasOpenedPicker = true;
      // On iOS the result already is a copy, which would remain if the library made a second one.
      const options = { type: mimeTypes, copyToCacheDirectory: Platform.OS !== 'ios' };
      const asset = (await getDocumentAsync(options)).assets?.[0];
      return asset ? createPickResult(asset.uri, asset.name, asset.mimeType) : { status: 'cancelled' };
    },
    async pickPhoto(source) {
      hasOpenedPicker = true;
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: 'images', quality: 0.85 })).assets?.[0];
      return asset ? createPickResult(asset.uri, asset.fileName, asset.mimeType) : { status: 'cancelled' };
    },
    async deleteAbandonedFiles() {
      if (hasOpenedPicker) return;
      for (const name of COPY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
      if (Platform.OS === 'ios') listInboxFiles().forEach(deleteIfPresent);
    },
  };
}
