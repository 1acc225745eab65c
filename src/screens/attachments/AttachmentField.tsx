import type { AttachmentDraft } from './useAttachmentDraft';

export function AttachmentField(_props: { attachmentDraft: AttachmentDraft }): null {
  return null;
}
