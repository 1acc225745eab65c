import { createRequiredContext } from './requiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

/** `null` hides the current toast. */
export const [ShowToastProvider, useShowToast] = createRequiredContext<(toast: Toast | null) => void>('ShowToast');

/** Reports the height of the focused screen's footer, safe area included, or 0 without one. Toasts stay above it. */
export const [FooterHeightProvider, useReportFooterHeight] =
  createRequiredContext<(height: number) => void>('FooterHeight');
