import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GameStore } from '@/database/GameStore';
import { DEFAULT_SETTINGS } from '@/domain/setup/settings';
import { settingsSchema } from '@/domain/setup/settingsSchema';
import type { Settings } from '@/domain/types';

import { SAVE_FAILURE_TOAST_ID, showSaveFailure } from './saveFailure';
import type { ToastStore } from './ToastStore';

/** Publishes a change at once, saves it, and rolls it back if the write fails. */
export class SettingsController {
  readonly snapshots: StoreApi<Settings> = createStore(() => DEFAULT_SETTINGS);
  private savedSettings = DEFAULT_SETTINGS;

  constructor(
    private readonly store: GameStore,
    private readonly toasts: ToastStore,
  ) {}

  async loadSettings(): Promise<void> {
    this.savedSettings = await this.store.loadSettings();
    this.snapshots.setState(this.savedSettings, true);
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const settings = settingsSchema.parse({ ...this.snapshots.getState(), ...changes });
    this.snapshots.setState(settings, true);
    try {
      await this.store.saveSettings(settings);
      this.savedSettings = settings;
      this.toasts.hideToast(SAVE_FAILURE_TOAST_ID);
    } catch {
      // A later write is in flight and includes `changes`; its outcome decides.
      if (this.snapshots.getState() !== settings) return;
      this.snapshots.setState(this.savedSettings, true);
      showSaveFailure(this.toasts, () => this.updateSettings(settings));
    }
  }
}
