export * from './editSchedule';
export * from './nextDue';
export { addIntervals, findFixedDate } from './occurrences';
export * from './schedule';
