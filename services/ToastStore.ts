import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  id: string;
  message: string;
  tone: 'info' | 'error';
  action?: { label: string; onPress: () => void };
  /** null keeps the toast until it is dismissed or replaced. */
  durationMs: number | null;
  /** Called when the toast is hidden, or replaced by one with another `id`. */
  onHide?: () => void;
}

const NOTICE_DURATION_MS = 4000;

/** Holds the one visible toast. */
export class ToastStore {
  readonly snapshots: StoreApi<Toast | null> = createStore<Toast | null>(() => null);

  readonly showToast = (toast: Toast): void => {
    const replacedToast = this.snapshots.getState();
    this.snapshots.setState(toast, true);
    if (replacedToast?.id !== toast.id) replacedToast?.onHide?.();
  };

  readonly showNotice = (message: string): void => {
    this.showToast({ id: 'notice', message, tone: 'info', durationMs: NOTICE_DURATION_MS });
  };

  readonly hideToast = (id: string): void => {
    const toast = this.snapshots.getState();
    if (toast?.id !== id) return;
    this.snapshots.setState(null, true);
    toast.onHide?.();
  };
}
