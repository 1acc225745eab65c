import type { Unsubscribe } from '../unsubscribe';

export interface Links {
  openSystemSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Delivers the URL that launched the app, if any, and every later one. */
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
}
