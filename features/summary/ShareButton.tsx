import { useRef, type ReactElement } from 'react';

import { MainButton } from '@/components/MainButton';
import { useServices } from '@/contexts/ServicesContext';
import { createShareText } from '@/domain/text/createShareText';
import type { Toast } from '@/services/ToastStore';

import type { SectionProps } from './types';

const SHARE_FAILURE_TOAST: Toast = {
  id: 'share-failure',
  message: "Couldn't share — try again",
  tone: 'error',
  durationMs: 6000,
};

/** The system sheet takes about this long to cover the button. */
const DOUBLE_TAP_INTERVAL_MS = 600;

export function ShareButton({ state }: SectionProps): ReactElement {
  const { shareSheet, toasts, clock } = useServices();
  const lastShareMs = useRef(-Infinity);

  async function shareGame(): Promise<void> {
    const nowMs = clock.getNowMs();
    if (Math.abs(nowMs - lastShareMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastShareMs.current = nowMs;
    toasts.hideToast(SHARE_FAILURE_TOAST.id);
    try {
      await shareSheet.shareText(createShareText(state));
    } catch {
      lastShareMs.current = -Infinity;
      toasts.showToast(SHARE_FAILURE_TOAST);
    }
  }

  return <MainButton label="Share" icon="share-outline" onPress={() => void shareGame()} />;
}
