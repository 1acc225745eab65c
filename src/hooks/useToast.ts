import { createRequiredContext } from './requiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

/** `null` hides the current toast. */
export const [ShowToastProvider, useShowToast] = createRequiredContext<(toast: Toast | null) => void>('ShowToast');

/** Keeps toasts above a bottom bar of `height`, safe area included, until the returned function is called. */
type ReserveBarHeight = (height: number) => () => void;

export const [ReserveBarHeightProvider, useReserveBarHeight] =
  createRequiredContext<ReserveBarHeight>('ReserveBarHeight');
