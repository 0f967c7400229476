import type { Clock } from '@/services/types';

export const TEST_START_MS = Date.UTC(2027, 0, 9, 18, 15);

/** Timers follow elapsed time only, as on a device: `shiftDeviceTime` does not fire them. */
export class FakeClock implements Clock {
  firedTimerCount = 0;
  private elapsedMs = 0;
  private timers = new Set<{ dueMs: number; callback: () => void }>();

  constructor(private originMs = TEST_START_MS) {}

  get pendingTimerCount() {
    return this.timers.size;
  }

  getNowMs() {
    return this.originMs + this.elapsedMs;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advanceTime(durationMs: number) {
    const endMs = this.elapsedMs + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((first, second) => first.dueMs - second.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.timers.delete(timer);
      this.elapsedMs = timer.dueMs;
      this.firedTimerCount += 1;
      timer.callback();
    }
    this.elapsedMs = endMs;
  }

  shiftDeviceTime(deltaMs: number) {
    this.originMs += deltaMs;
  }

  /** Drops every timer, as the end of the process does. */
  clearTimers() {
    this.timers.clear();
  }
}
