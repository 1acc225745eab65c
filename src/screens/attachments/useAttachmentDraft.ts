import { useState } from 'react';

import { useAttachments } from './useAttachments';
import { changeAttachments, type AttachmentChanges } from '../../commands/attachments/changeAttachments';
import type { NewAttachment } from '../../commands/attachments/pickAttachment';
import { AppError } from '../../domain/appError';
import type { Attachment } from '../../domain/attachment';
import { useAppContext } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useShowToast } from '../../hooks/useToast';
import { describeError } from '../../i18n/describeError';

export interface AttachmentDraft {
  hasChanges: boolean;
  /** The stored attachments that were not removed, then the added ones. */
  attachments: (Attachment | NewAttachment)[];
  addAttachment: (attachment: NewAttachment) => void;
  removeAttachment: (attachmentId: string) => void;
  /** Stores the added and removed attachments. Shows its own error and resolves to `false` on failure. */
  saveAttachments: (reminderId: string) => Promise<boolean>;
}

const NO_CHANGES: AttachmentChanges = { added: [], removedIds: [] };

/** The attachment changes of an open editor. `reminderId` is absent for a new reminder. */
export function useAttachmentDraft(reminderId?: string): AttachmentDraft {
  const context = useAppContext();
  const localizer = useLocalizer();
  const showToast = useShowToast();
  const storedAttachments = useAttachments(reminderId);
  const [changes, setChanges] = useState(NO_CHANGES);
  const hasChanges = changes.added.length + changes.removedIds.length > 0;
  const changedIds = new Set([...changes.added.map(({ id }) => id), ...changes.removedIds]);

  function removeAttachment(attachmentId: string): void {
    setChanges(({ added, removedIds }) =>
      added.some(({ id }) => id === attachmentId)
        ? { added: added.filter(({ id }) => id !== attachmentId), removedIds }
        : { added, removedIds: [...removedIds, attachmentId] },
    );
  }

  async function saveAttachments(savedReminderId: string): Promise<boolean> {
    try {
      if (hasChanges) await changeAttachments(context, savedReminderId, changes);
      return true;
    } catch (error) {
      context.services.logger.logError('changeAttachments', error);
      // The general text says that nothing changed, but the editor has already saved the reminder.
      const message =
        error instanceof AppError ? describeError(localizer, error) : localizer.t('attachments.saveFailed');
      showToast({ message, isError: true });
      return false;
    }
  }

  return {
    hasChanges,
    attachments: [...storedAttachments.filter(({ id }) => !changedIds.has(id)), ...changes.added],
    addAttachment: (attachment) => setChanges((current) => ({ ...current, added: [...current.added, attachment] })),
    removeAttachment,
    saveAttachments,
  };
}
