import { createRequiredContext } from './requiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

/** `null` hides the current toast. */
export const [ShowToastProvider, useShowToast] = createRequiredContext<(toast: Toast | null) => void>('ShowToast');
