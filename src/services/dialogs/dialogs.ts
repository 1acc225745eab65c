/** A system alert is drawn above the app lock, so none of these strings may hold user text. */
export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}
