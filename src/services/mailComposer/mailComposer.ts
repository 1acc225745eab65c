export type MailComposer = object;
