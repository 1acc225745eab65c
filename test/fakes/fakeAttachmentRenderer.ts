import type { AttachmentRenderer } from '../../src/services/attachmentRenderer/attachmentRenderer';

export type FakeAttachmentRenderer = AttachmentRenderer;

export function createFakeAttachmentRenderer(): FakeAttachmentRenderer {
  return {};
}
