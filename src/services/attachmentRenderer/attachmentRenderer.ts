export type AttachmentRenderer = object;
