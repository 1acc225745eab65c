export * from './backup';
export * from './transferFile';
export * from './fileFormat';
export * from './sharedLists';
export * from './snapshot';
export * from './writePlan';
