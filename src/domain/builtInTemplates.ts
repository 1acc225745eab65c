import type { BuiltInCategoryId } from './category';
import { DEFAULT_NOTIFY_TIME } from './reminder';
import type { SchedulePattern } from './schedule';
import type { TemplateContent } from './template';

type Definition = { id: string; icon: string; pattern: SchedulePattern } & Partial<TemplateContent>;

const EVERY_YEAR: SchedulePattern = { scheduleType: 'yearly', interval: 1, anchorMode: 'fixed' };
const EVERY_OTHER_WEEKDAY: SchedulePattern = { scheduleType: 'everyOtherWeekday', interval: 2, anchorMode: 'fixed' };
const MONTH_END: SchedulePattern = { ...EVERY_YEAR, scheduleType: 'everyNMonths', isLastDayOfMonth: true };
const GROWING_SEASON = [4, 5, 6, 7, 8, 9];

function repeatWeeks(interval: number): SchedulePattern {
  return { scheduleType: 'everyNWeeks', interval, anchorMode: 'completion' };
}

function repeatMonths(interval: number): SchedulePattern {
  return { scheduleType: 'everyNMonths', interval, anchorMode: 'completion' };
}

const DEFINITIONS = {
  'category-home': [
    { id: 'waterFilter', icon: 'water', pattern: repeatMonths(3), leadDays: 2 },
    { id: 'kettle', icon: 'cafe', pattern: repeatWeeks(6) },
    { id: 'coffeeMachine', icon: 'cafe', pattern: repeatMonths(2) },
    { id: 'bins', icon: 'trash', pattern: EVERY_OTHER_WEEKDAY, notifyTime: '19:00' },
    { id: 'bedLinen', icon: 'bed', pattern: repeatWeeks(2) },
    { id: 'washingMachine', icon: 'shirt', pattern: repeatMonths(3) },
    { id: 'dishwasher', icon: 'restaurant', pattern: repeatMonths(1) },
    { id: 'cookerHood', icon: 'funnel', pattern: repeatMonths(3) },
    { id: 'freezer', icon: 'snow', pattern: repeatMonths(6), leadDays: 2 },
    { id: 'windows', icon: 'sparkles', pattern: repeatMonths(4) },
    { id: 'mattress', icon: 'bed', pattern: repeatMonths(6) },
    { id: 'radiators', icon: 'thermometer', pattern: EVERY_YEAR, firstMonthDay: '10-01' },
  ],
  'category-safety': [
    { id: 'smokeAlarm', icon: 'flame', pattern: repeatMonths(12), leadDays: 2 },
    { id: 'carbonMonoxideAlarm', icon: 'warning', pattern: repeatMonths(1) },
    { id: 'fireExtinguisher', icon: 'bonfire', pattern: repeatMonths(24), leadDays: 14 },
    { id: 'boiler', icon: 'construct', pattern: repeatMonths(12), leadDays: 14 },
    { id: 'safetySwitch', icon: 'flash', pattern: repeatMonths(6) },
    { id: 'firstAidKit', icon: 'medkit', pattern: repeatMonths(12) },
    { id: 'computerBackup', icon: 'laptop', pattern: repeatMonths(1) },
  ],
  'category-vehicle': [
    { id: 'tyrePressure', icon: 'car', pattern: repeatWeeks(4) },
    { id: 'oilChange', icon: 'color-fill', pattern: repeatMonths(12), leadDays: 14 },
    { id: 'roadworthinessTest', icon: 'clipboard', pattern: repeatMonths(24), leadDays: 30 },
    { id: 'carService', icon: 'build', pattern: repeatMonths(12), leadDays: 21 },
    { id: 'winterTyres', icon: 'snow', pattern: EVERY_YEAR, leadDays: 14, firstMonthDay: '10-15' },
    { id: 'summerTyres', icon: 'sunny', pattern: EVERY_YEAR, leadDays: 14, firstMonthDay: '04-15' },
    { id: 'wiperBlades', icon: 'rainy', pattern: repeatMonths(12) },
    { id: 'bicycleChain', icon: 'bicycle', pattern: repeatMonths(1) },
  ],
  'category-health': [
    { id: 'dentist', icon: 'happy', pattern: repeatMonths(6), leadDays: 14 },
    { id: 'toothbrush', icon: 'brush', pattern: repeatMonths(3) },
    { id: 'eyeTest', icon: 'eye', pattern: repeatMonths(24), leadDays: 14 },
    { id: 'healthCheck', icon: 'pulse', pattern: repeatMonths(36), leadDays: 30 },
    { id: 'skinCheck', icon: 'body', pattern: repeatMonths(24), leadDays: 30 },
    { id: 'fluJab', icon: 'bandage', pattern: EVERY_YEAR, leadDays: 14, firstMonthDay: '10-15' },
    { id: 'prescription', icon: 'medkit', pattern: repeatMonths(3), leadDays: 7 },
    { id: 'contactLenses', icon: 'glasses', pattern: repeatMonths(1) },
  ],
  'category-garden': [
    { id: 'waterPlants', icon: 'water', pattern: repeatWeeks(1) },
    { id: 'feedPlants', icon: 'flower', pattern: { ...repeatWeeks(4), activeMonths: GROWING_SEASON } },
    { id: 'lawn', icon: 'leaf', pattern: { ...repeatWeeks(2), activeMonths: GROWING_SEASON } },
    { id: 'hedge', icon: 'cut', pattern: EVERY_YEAR, leadDays: 7, firstMonthDay: '02-15' },
    { id: 'gutters', icon: 'rainy', pattern: EVERY_YEAR, leadDays: 7, firstMonthDay: '11-15' },
    { id: 'outdoorTap', icon: 'snow', pattern: EVERY_YEAR, leadDays: 2, firstMonthDay: '11-01' },
  ],
  'category-pets': [
    { id: 'fleaTreatment', icon: 'bug', pattern: repeatMonths(1), leadDays: 1 },
    { id: 'worming', icon: 'paw', pattern: repeatMonths(3), leadDays: 2 },
    { id: 'petVaccination', icon: 'medkit', pattern: repeatMonths(12), leadDays: 14 },
    { id: 'claws', icon: 'cut', pattern: repeatWeeks(6) },
    { id: 'litterTray', icon: 'sparkles', pattern: repeatWeeks(2) },
    { id: 'aquarium', icon: 'fish', pattern: repeatWeeks(2) },
  ],
  'category-finance': [
    { id: 'taxReturn', icon: 'document-text', pattern: EVERY_YEAR, leadDays: 30 },
    { id: 'meterReadings', icon: 'speedometer', pattern: MONTH_END },
    { id: 'bankStatement', icon: 'card', pattern: MONTH_END },
    { id: 'subscriptions', icon: 'repeat', pattern: repeatMonths(6) },
    { id: 'insurance', icon: 'shield-checkmark', pattern: EVERY_YEAR, leadDays: 14, firstMonthDay: '11-01' },
    { id: 'energyTariff', icon: 'flash', pattern: repeatMonths(12), leadDays: 14 },
  ],
} as const satisfies Record<BuiltInCategoryId, readonly Definition[]>;

type BuiltInDefinition = (typeof DEFINITIONS)[BuiltInCategoryId][number];

/** The title is in the translation catalogue, under `id`. */
export type BuiltInTemplate = Pick<BuiltInDefinition, 'id' | 'icon'> & Omit<TemplateContent, 'title'>;

export const BUILT_IN_TEMPLATES: readonly BuiltInTemplate[] = Object.entries(DEFINITIONS).flatMap(
  ([categoryId, definitions]) =>
    definitions.map((definition) => ({
      notes: '',
      notifyTime: DEFAULT_NOTIFY_TIME,
      leadDays: 0,
      categoryId,
      ...definition,
    })),
);
