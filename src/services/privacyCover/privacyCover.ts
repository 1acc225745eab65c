export type PrivacyCover = object;
