import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './shareSheet';
import { deleteIfPresent } from '../fileStore/deviceFileStore';

export function createDeviceShareSheet(): ShareSheet {
  return {
    async shareFile({ name, mimeType, bytes }) {
      const file = new File(Paths.cache, 'shared', name);
      try {
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
        await shareAsync(file.uri, { mimeType });
      } finally {
        deleteIfPresent(file);
      }
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
