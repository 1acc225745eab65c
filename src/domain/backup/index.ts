export * from './backup';
export * from './exportFile';
export * from './fileFormat';
export * from './sharedLists';
export * from './snapshot';
export * from './writePlan';
