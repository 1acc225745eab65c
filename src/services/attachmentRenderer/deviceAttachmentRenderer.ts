import type { AttachmentRenderer } from './attachmentRenderer';

export function createDeviceAttachmentRenderer(): AttachmentRenderer {
  throw new Error('createDeviceAttachmentRenderer is not implemented');
}
