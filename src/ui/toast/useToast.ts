import { createContext, useContext, type ReactNode } from 'react';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'error';
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
  /** Subscribes to whatever makes the toast obsolete, and returns the unsubscriber. */
  subscribeToExpiry?: (dismiss: () => void) => () => void;
}

export const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('showToast was called outside ToastProvider.');
});

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}
