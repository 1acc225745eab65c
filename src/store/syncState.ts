export type SyncState = object;

export const INITIAL_SYNC_STATE: SyncState = {};
