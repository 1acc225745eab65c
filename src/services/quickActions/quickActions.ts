import type { Unsubscribe } from '../unsubscribe';

/** The "Add reminder" entry in the menu of the app icon. */
export interface QuickActions {
  setAddActionTitle: (title: string) => Promise<void>;
  /** Delivers the selection that launched the app, if any, and every later one. */
  subscribeToAddAction: (listener: () => void) => Unsubscribe;
}
