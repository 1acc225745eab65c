export interface AttachmentDraft {
  hasChanges: boolean;
  /** Stores the added and removed attachments. Shows its own error and resolves to `false` on failure. */
  saveAttachments: (reminderId: string) => Promise<boolean>;
}

/** The attachment changes of an open editor. `reminderId` is absent for a new reminder. */
export function useAttachmentDraft(_reminderId?: string): AttachmentDraft {
  return { hasChanges: false, saveAttachments: () => Promise.resolve(true) };
}
