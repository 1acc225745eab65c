export interface MailDraft {
  /** Empty when the user has to enter the address. */
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

export interface MailComposer {
  /** Resolves to `false` when the device has no mail account or mail app. */
  canComposeMail: () => Promise<boolean>;
  /** Android does not report what the user did and always gives `closed`, so that is no proof of sending. */
  composeMail: (draft: MailDraft) => Promise<'closed' | 'cancelled'>;
}
