import type { ReminderDraft, ReminderState } from '../src/domain/reminder';
import type { SchedulePattern } from '../src/domain/schedule';

export interface DemoTask extends Partial<Omit<ReminderDraft, 'schedule'>> {
  dueInDays: number;
  /** Overrides the default of monthly from completion. */
  pattern: Partial<SchedulePattern>;
  /** The days late of each past completion, newest first. */
  historyLateness?: number[];
  state?: ReminderState;
}

export const DEMO_LISTS = [
  { id: 'demo-list-work', name: 'Work', color: 'blue' },
  { id: 'demo-list-flat', name: 'Flat', color: 'orange' },
] as const;

export const DEMO_TASKS: DemoTask[] = [
  {
    title: 'Descale the kettle',
    categoryId: 'category-home',
    dueInDays: -4,
    pattern: { scheduleType: 'everyNWeeks', interval: 6 },
    historyLateness: [2, 0, 5],
  },
  {
    title: 'Change the water filter',
    categoryId: 'category-home',
    dueInDays: 0,
    pattern: { interval: 3 },
    historyLateness: [0, 1],
    notes: 'Cartridge size B. Spares are under the sink.',
  },
  {
    title: 'Put the paper bin out',
    listId: 'demo-list-flat',
    dueInDays: 0,
    notifyTime: '19:00',
    pattern: { scheduleType: 'everyOtherWeekday' },
  },
  {
    title: 'Flea treatment for Milo',
    categoryId: 'category-pets',
    dueInDays: 3,
    urgent: true,
    pattern: {},
    historyLateness: [0],
  },
  {
    title: 'Check tyre pressure',
    categoryId: 'category-vehicle',
    dueInDays: 5,
    pattern: { scheduleType: 'everyNWeeks', interval: 4 },
  },
  {
    title: 'Hand in expenses',
    listId: 'demo-list-work',
    categoryId: 'category-finance',
    dueInDays: 8,
    pattern: { isLastDayOfMonth: true },
  },
  { title: 'Collect the new passport', dueInDays: 12, pattern: { scheduleType: 'once' } },
  {
    title: 'Dental check-up',
    categoryId: 'category-health',
    dueInDays: 47,
    leadDays: 14,
    pattern: { interval: 6 },
    historyLateness: [9],
  },
  { title: 'Feed the roses', categoryId: 'category-garden', dueInDays: 20, pattern: { activeMonths: [4, 5, 6, 7] } },
  {
    title: 'Test the smoke alarms',
    categoryId: 'category-safety',
    dueInDays: 111,
    leadDays: 2,
    pattern: { interval: 12 },
    historyLateness: [3, 0, 0],
  },
  {
    title: 'Mow the lawn',
    categoryId: 'category-garden',
    dueInDays: -60,
    pattern: { scheduleType: 'everyNWeeks', interval: 2 },
    state: 'paused',
  },
  { title: 'Renew the parking permit', dueInDays: -20, pattern: { scheduleType: 'once' }, state: 'archived' },
  { title: 'Clean the aquarium', categoryId: 'category-pets', dueInDays: 2, pattern: {}, state: 'trashed' },
];

export const DEMO_BIRTHDAYS = [
  { name: 'Oma Helga', inDays: 3, age: 84, giftLeadDays: 7 },
  { name: 'Jonas', inDays: 18, age: 37 },
  { name: 'Priya', inDays: 29, age: null },
  { name: 'Leo', inDays: 47, age: 11, giftLeadDays: 14 },
  { name: 'Mara', inDays: 114, age: 37 },
  { name: 'Tom', inDays: 130, age: 42 },
  { name: 'Aylin', inDays: 358, age: 30 },
];

export const DEMO_CONTRACTS = [
  {
    title: 'Gym',
    contractType: 'gym',
    categoryId: 'category-health',
    provider: 'Example Fitness',
    customerNumber: 'M-20417',
    monthsRunning: 10,
    minTermMonths: 12,
    renewalMonths: 12,
    noticeMonths: 1,
    cost: '29.90',
    costPeriod: 'month',
  },
  {
    title: 'Electricity',
    contractType: 'energy',
    categoryId: 'category-home',
    provider: 'Example Energy',
    customerNumber: '4471 9902',
    monthsRunning: 19,
    minTermMonths: 12,
    renewalMonths: 12,
    noticeMonths: 1,
    cost: '85',
    costPeriod: 'month',
  },
  {
    title: 'Internet',
    contractType: 'internet',
    categoryId: null,
    provider: 'Example Telecom',
    customerNumber: 'K-883120',
    monthsRunning: 12,
    minTermMonths: 24,
    renewalMonths: 12,
    noticeMonths: 3,
    cost: '39.99',
    costPeriod: 'month',
  },
  {
    title: 'Liability insurance',
    contractType: 'insurance',
    categoryId: 'category-finance',
    provider: 'Example Insurance',
    customerNumber: 'HV 55-1208',
    monthsRunning: 36,
    minTermMonths: 12,
    renewalMonths: 12,
    noticeMonths: 1,
    cost: '96',
    costPeriod: 'year',
  },
] as const;
