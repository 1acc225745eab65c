export * from './contract';
export * from './contractDates';
