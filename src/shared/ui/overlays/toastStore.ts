import { createStore, type StoreApi } from 'zustand';
import { createContext, useContext } from 'react';
import { generateId } from '../../lib';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'error';
  /** Runs when the toast is tapped: "Open" or "Undo". */
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: (ToastOptions & { id: string }) | null;
  /** Replaces the current toast. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore(setState => ({
    toast: null,
    showToast: options => setState({ toast: { ...options, id: generateId() } }),
    hideToast: () => setState({ toast: null }),
  }));
}

export const ToastContext = createContext<ToastStore>(createToastStore());

export function useToast(): Pick<ToastState, 'showToast' | 'hideToast'> {
  return useContext(ToastContext).getInitialState();
}
