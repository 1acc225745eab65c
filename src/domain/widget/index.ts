export * from './content';
export * from './outlook';
export * from './snapshot';
