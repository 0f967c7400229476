import type { Toast, ToastStore } from './ToastStore';

export const SAVE_FAILURE_TOAST_ID = 'save-failure';

/** All write failures share one toast id, so a new failure replaces the previous toast. */
export function showSaveFailure(toasts: ToastStore, retryWrite?: () => Promise<unknown>): Toast {
  const toast: Toast = {
    id: SAVE_FAILURE_TOAST_ID,
    message: "Couldn't save — try again",
    tone: 'error',
    durationMs: null,
    action: retryWrite && {
      label: 'Retry',
      onPress: () => {
        // In this order: failed commands expire when the toast is hidden.
        void retryWrite();
        toasts.hideToast(SAVE_FAILURE_TOAST_ID);
      },
    },
  };
  toasts.showToast(toast);
  return toast;
}
