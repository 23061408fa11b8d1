import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast was called outside a ToastProvider');
  return showToast;
}
