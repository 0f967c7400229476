import { useStore } from 'zustand';

import type { Toast, ToastStore } from '@/services/ToastStore';

import { useServices } from './ServicesContext';

export function useCurrentToast(): Toast | null {
  return useStore(useServices().toasts.snapshots);
}

export function useToastActions(): Pick<ToastStore, 'showToast' | 'showNotice' | 'hideToast'> {
  return useServices().toasts;
}
