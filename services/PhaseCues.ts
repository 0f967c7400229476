import type { GameEvent, GameState, PeriodEndReason } from '@/domain/types';

import type { GameController } from './GameController';
import type { SettingsController } from './SettingsController';
import type { Services } from './types';

/** A phase that ended longer ago than this gets no cue, as after the app was closed. */
const CUE_WINDOW_MS = 2000;
const HORN_REASONS: readonly (PeriodEndReason | null)[] = ['expired', 'adjusted', 'manual'];

type PhaseCuesDependencies = Pick<Services, 'clock' | 'horn' | 'haptics'> & { settings: SettingsController };

/** Plays the horn when a period ends, and a haptic cue when a period or an intermission ends. */
export class PhaseCues {
  private isForeground = true;

  constructor(private readonly dependencies: PhaseCuesDependencies) {}

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    // iOS would otherwise resume the sound on return to the foreground.
    if (!isForeground) this.dependencies.horn.stop();
  }

  observeGame(controller: GameController): void {
    // A rollback recreates events with the same id and time, so each such pair is cued once.
    const seenKeys = new Set(listBoundaryEvents(controller.getState()).map(getEventKey));
    controller.snapshots.subscribe(({ state }, previous) => {
      const { status, currentPeriod } = previous.state.game;
      if (state.game.status === status && state.game.currentPeriod === currentPeriod) return;
      const newEvents = listBoundaryEvents(state).filter((event) => !seenKeys.has(getEventKey(event)));
      for (const event of newEvents) seenKeys.add(getEventKey(event));
      this.playCues(newEvents);
    });
  }

  private playCues(events: readonly GameEvent[]): void {
    const { clock, horn, haptics, settings } = this.dependencies;
    const recentEvents = events.filter(
      (event) => clock.getNowMs() - Date.parse(event.createdAt) <= CUE_WINDOW_MS,
    );
    if (!this.isForeground || recentEvents.length === 0) return;

    const preferences = settings.snapshots.getState();
    if (preferences.haptics) haptics.playCue('phase_end');
    if (preferences.horn && recentEvents.some((event) => HORN_REASONS.includes(event.endReason))) horn.play();
  }
}

function listBoundaryEvents(state: GameState): GameEvent[] {
  return state.events.filter((event) => event.type === 'period_end' || event.type === 'period_start');
}

function getEventKey({ id, createdAt }: GameEvent): string {
  return `${id}@${createdAt}`;
}
