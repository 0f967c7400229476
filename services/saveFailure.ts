import type { ToastStore } from './ToastStore';

export const SAVE_FAILURE_TOAST_ID = 'save-failure';

/** All write failures share one toast id, so a new failure replaces the previous toast. */
export function showSaveFailure(toasts: ToastStore, retryWrite?: () => Promise<unknown>): void {
  toasts.showToast({
    id: SAVE_FAILURE_TOAST_ID,
    message: "Couldn't save — try again",
    tone: 'error',
    durationMs: null,
    action: retryWrite && {
      label: 'Retry',
      onPress: () => {
        toasts.hideToast(SAVE_FAILURE_TOAST_ID);
        void retryWrite();
      },
    },
  });
}
