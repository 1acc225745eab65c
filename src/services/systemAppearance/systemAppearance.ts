export type SystemAppearance = object;
