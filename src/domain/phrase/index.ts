export * from './parseReminderPhrase';
