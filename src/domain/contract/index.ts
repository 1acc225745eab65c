export * from './contract';
export * from './contractDates';
export * from './money';
export * from './noticePeriod';
