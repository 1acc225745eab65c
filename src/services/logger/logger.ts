export interface Logger {
  /** `operation` is a constant such as `reconcileNotifications`. */
  logError: (operation: string, error: unknown) => void;
}
