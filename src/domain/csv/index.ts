export type { ParsedRow, SkipCause, SkippedRow } from './csvFormat';
export * from './csvReminder';
export { formatReminderCsv } from './formatReminderCsv';
export * from './parseReminderCsv';
