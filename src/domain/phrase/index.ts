export * from './parseReminderPhrase';
export { resolveDate } from './resolveDate';
