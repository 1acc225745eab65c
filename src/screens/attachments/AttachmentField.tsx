import type { ReactElement } from 'react';

import { AttachmentRow } from './AttachmentRow';
import { AttachRow } from './AttachRow';
import type { AttachmentDraft } from './useAttachmentDraft';

/** The attachments of an editor. Nothing is stored until the editor saves. */
export function AttachmentField({ attachmentDraft }: { attachmentDraft: AttachmentDraft }): ReactElement {
  const { attachments, addAttachment, removeAttachment } = attachmentDraft;
  return (
    <>
      <AttachRow onPick={addAttachment} />
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} onRemove={() => removeAttachment(attachment.id)} />
      ))}
    </>
  );
}
