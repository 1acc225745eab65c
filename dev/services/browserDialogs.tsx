import type { ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import type { Confirmation, Dialogs } from '../../src/services/dialogs/dialogs';

const openDialog = createStore<(Confirmation & { resolve: (isConfirmed: boolean) => void }) | null>(() => null);

export const browserDialogs: Dialogs = {
  requestConfirmation: (confirmation) =>
    new Promise((resolve) => openDialog.setState({ ...confirmation, resolve }, true)),
};

/** Stands in for the system alert. */
export function DialogOverlay(): ReactElement | null {
  const dialog = useStore(openDialog);
  if (!dialog) return null;

  function answerDialog(isConfirmed: boolean): void {
    openDialog.setState(null, true);
    dialog?.resolve(isConfirmed);
  }

  return (
    <div className="system-scrim">
      <div role="alertdialog" aria-label={dialog.title} className="system-card system-alert">
        <strong>{dialog.title}</strong>
        <p>{dialog.message}</p>
        <footer>
          <button onClick={() => answerDialog(false)}>{dialog.cancelLabel}</button>
          <button className={dialog.isDestructive ? 'destructive' : undefined} onClick={() => answerDialog(true)}>
            {dialog.confirmLabel}
          </button>
        </footer>
      </div>
    </div>
  );
}
