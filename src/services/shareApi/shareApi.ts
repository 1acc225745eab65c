export type ShareApi = object;
