export type DocumentReader = object;
