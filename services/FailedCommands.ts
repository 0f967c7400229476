import type { GameCommand } from '@/domain/commands/types';

import { SAVE_FAILURE_TOAST_ID, showSaveFailure } from './saveFailure';
import type { Toast, ToastStore } from './ToastStore';

/** The commands that one game's failed write dropped. They expire with the toast that offers Retry. */
export class FailedCommands {
  private commands: readonly GameCommand[] = [];
  private toast: Toast | null = null;

  constructor(
    private readonly toasts: ToastStore,
    private readonly retryWrites: () => Promise<void>,
  ) {}

  listCommands(): readonly GameCommand[] {
    return this.isToastVisible() ? this.commands : [];
  }

  /** New `commands` replace the earlier ones, because a repeated tap must not count twice on Retry. */
  reportFailure(commands: readonly GameCommand[]): void {
    this.commands = commands.length > 0 ? commands : this.listCommands();
    this.toast = showSaveFailure(this.toasts, this.retryWrites);
  }

  reportSavedCommand(): void {
    this.toasts.hideToast(SAVE_FAILURE_TOAST_ID);
  }

  /** A deadline is saved without a tap, so the message about dropped commands stays, without Retry. */
  reportSavedDeadline(): void {
    if (!this.isToastVisible()) return;
    if (this.commands.length > 0) showSaveFailure(this.toasts);
    else this.toasts.hideToast(SAVE_FAILURE_TOAST_ID);
  }

  private isToastVisible(): boolean {
    return this.toast !== null && this.toasts.snapshots.getState() === this.toast;
  }
}
