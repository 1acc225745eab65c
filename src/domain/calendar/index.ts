export * from './calendar';
export * from './matchEvents';
