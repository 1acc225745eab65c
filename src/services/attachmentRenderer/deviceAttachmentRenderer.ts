import { requireNativeModule } from 'expo';

import type { AttachmentRenderer } from './attachmentRenderer';

/** The native methods have the same signatures, and return a Base64 JPEG in place of a URI. */
function getNativeRenderer(): AttachmentRenderer {
  return requireNativeModule<AttachmentRenderer>('RondoAttachmentRenderer');
}

function createDataUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

export function createDeviceAttachmentRenderer(): AttachmentRenderer {
  return {
    renderImage: async (bytes, maxPixelSize) =>
      createDataUri(await getNativeRenderer().renderImage(bytes, maxPixelSize)),
    countPdfPages: async (bytes) => getNativeRenderer().countPdfPages(bytes),
    renderPdfPage: async (bytes, pageIndex, maxPixelSize) =>
      createDataUri(await getNativeRenderer().renderPdfPage(bytes, pageIndex, maxPixelSize)),
  };
}
