import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { FilePicker, PickResult } from './filePicker';
import { deleteIfPresent } from '../fileStore/deviceFileStore';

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
      discardFile: async () => deleteIfPresent(file),
    },
  };
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickDocument(mimeTypes) {
      const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
      return asset ? createPickResult(asset.uri, asset.name, asset.mimeType) : { status: 'cancelled' };
    },
    async pickPhoto(source) {
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: 'images', quality: 0.85 })).assets?.[0];
      return asset ? createPickResult(asset.uri, asset.fileName, asset.mimeType) : { status: 'cancelled' };
    },
  };
}
