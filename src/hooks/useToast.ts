import { createRequiredContext } from './requiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

export const [ShowToastProvider, useShowToast] = createRequiredContext<(toast: Toast) => void>('ShowToast');
