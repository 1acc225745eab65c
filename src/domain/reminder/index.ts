export * from './completion';
export * from './draft';
export * from './dueDate';
export * from './edit';
export * from './historyEdit';
export * from './lifecycle';
export * from './reminder';
