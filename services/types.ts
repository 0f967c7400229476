import type { GameStore } from '@/database/GameStore';

export interface Clock {
  /** Device time in epoch ms. It can jump in either direction. */
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface IdGenerator {
  createId(): string;
}

export interface Horn {
  play(): void;
  stop(): void;
}

export type HapticCue = 'tap' | 'goal' | 'warning' | 'phase_end';

export interface Haptics {
  playCue(cue: HapticCue): void;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also after a cancellation. Rejects when it cannot open. */
  shareText(text: string): Promise<void>;
}

export interface KeepAwake {
  /** Idempotent. */
  setActive(isActive: boolean): void;
}

export interface Orientation {
  /** Live Game rotates; every other screen of a phone stays in portrait. */
  setRotationAllowed(isAllowed: boolean): void;
}

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}

/** Everything that the app needs from the device. An entry point passes it to `AppRoot`. */
export interface Services {
  store: GameStore;
  clock: Clock;
  ids: IdGenerator;
  horn: Horn;
  haptics: Haptics;
  shareSheet: ShareSheet;
  keepAwake: KeepAwake;
  orientation: Orientation;
  lifecycle: AppLifecycle;
}
