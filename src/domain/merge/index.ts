export * from './change';
export * from './mergeChanges';
