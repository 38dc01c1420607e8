import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastState {
  /** A new object for each toast, so that a repeated message is shown again. */
  toast: { message: string } | null;
  showToast: (message: string) => void;
  /** Shows message to the runner and writes cause to the device log. */
  showError: (message: string, cause: unknown) => void;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(logError: (error: unknown) => void): ToastStore {
  return createStore((set) => ({
    toast: null,
    showToast: (message) => set({ toast: { message } }),
    showError: (message, cause) => {
      logError(cause);
      set({ toast: { message } });
    },
    dismissToast: () => set({ toast: null }),
  }));
}
