import { createStore, type StoreApi } from 'zustand/vanilla';

import { advanceGame } from '@/domain/advanceGame';
import { applyCommand } from '@/domain/applyCommand';
import { getMsUntilDigitChange, getRemainingMs } from '@/domain/clock';
import type { GameAction, GameCommand } from '@/domain/commands/types';
import type { GameState } from '@/domain/types';

import { SAVE_FAILURE_TOAST_ID, showSaveFailure } from './saveFailure';
import type { ToastStore } from './ToastStore';
import type { Services } from './types';

export interface GameSnapshot {
  /** What the screen shows: `savedState` with the pending commands and passed deadlines applied. */
  state: GameState;
  savedState: GameState;
  /** The time of the latest tick or command. */
  nowMs: number;
}

export interface SubmitResult {
  rejection: string | null;
  /** The id of the event that the action created, if it created one. */
  eventId: string;
}

export type GameControllerDependencies = Pick<Services, 'store' | 'clock' | 'ids'> & { toasts: ToastStore };

interface PendingWrite {
  /** null when the write stores passed deadlines only. */
  command: GameCommand | null;
  state: GameState;
}

/** Runs one game: shows each command at once, writes the commands in order, and owns the clock's timer. */
export class GameController {
  readonly snapshots: StoreApi<GameSnapshot>;
  private pendingWrites: PendingWrite[] = [];
  private failedCommands: GameCommand[] = [];
  private writeLoop = Promise.resolve();
  private cancelTimer: (() => void) | null = null;

  constructor(
    savedState: GameState,
    private readonly dependencies: GameControllerDependencies,
  ) {
    this.snapshots = createStore(() => ({
      state: savedState,
      savedState,
      nowMs: dependencies.clock.getNowMs(),
    }));
  }

  getState(): GameState {
    return this.snapshots.getState().state;
  }

  createCommand(action: GameAction): GameCommand {
    const { clock, ids } = this.dependencies;
    return { ...action, nowMs: clock.getNowMs(), eventId: ids.createId(), penaltyId: ids.createId() };
  }

  submitAction(action: GameAction): SubmitResult {
    const command = this.createCommand(action);
    const { state, rejection } = applyCommand(this.getState(), command);
    if (state !== this.getState()) this.enqueueWrite({ command: rejection ? null : command, state });
    this.publishState(state, command.nowMs);
    return { rejection, eventId: command.eventId };
  }

  /** One tick. It writes only when a deadline has passed. */
  advanceClock(): void {
    const nowMs = this.dependencies.clock.getNowMs();
    const state = advanceGame(this.getState(), nowMs);
    if (state !== this.getState()) this.enqueueWrite({ command: null, state });
    this.publishState(state, nowMs);
  }

  /** Saves whatever a failed write left unsaved. Its commands keep their original times. */
  async retryWrites(): Promise<void> {
    await this.waitForWrites();
    const nowMs = this.dependencies.clock.getNowMs();
    let state = this.snapshots.getState().savedState;
    for (const command of this.failedCommands.splice(0)) {
      state = applyCommand(state, command).state;
      this.enqueueWrite({ command, state });
    }
    const advanced = advanceGame(state, nowMs);
    if (advanced !== state) this.enqueueWrite({ command: null, state: advanced });
    this.publishState(advanced, nowMs);
  }

  waitForWrites(): Promise<void> {
    return this.writeLoop;
  }

  /** Adopts a state that was saved in a transaction with another game. */
  replaceSavedState(savedState: GameState): void {
    this.failedCommands = [];
    this.snapshots.setState({ state: savedState, savedState });
    this.advanceClock();
  }

  stopTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private publishState(state: GameState, nowMs: number): void {
    this.stopTimer();
    if (state.game.clockRunning) {
      // Every deadline coincides with a digit change, so this one timer serves both.
      const delayMs = getMsUntilDigitChange(getRemainingMs(state.game, nowMs));
      this.cancelTimer = this.dependencies.clock.startTimer(() => {
        this.advanceClock();
      }, delayMs);
    }
    this.snapshots.setState({ state, nowMs });
  }

  private enqueueWrite(write: PendingWrite): void {
    this.pendingWrites.push(write);
    if (this.pendingWrites.length === 1) this.writeLoop = this.writePendingStates();
  }

  private async writePendingStates(): Promise<void> {
    for (let write = this.pendingWrites[0]; write; write = this.pendingWrites[0]) {
      const previous = this.snapshots.getState().savedState;
      try {
        await this.dependencies.store.saveGames([{ previous, next: write.state }]);
      } catch {
        this.rollBackPendingWrites();
        return;
      }
      this.withdrawRetry(write);
      this.snapshots.setState({ savedState: write.state });
      this.pendingWrites.shift();
    }
  }

  private withdrawRetry({ command }: PendingWrite): void {
    const { toasts } = this.dependencies;
    // A deadline is saved without the scorekeeper's knowledge, so the failure message stays.
    if (!command && this.failedCommands.length > 0) showSaveFailure(toasts);
    else toasts.hideToast(SAVE_FAILURE_TOAST_ID);
    this.failedCommands = [];
  }

  private rollBackPendingWrites(): void {
    const commands = this.pendingWrites.splice(0).flatMap(({ command }) => command ?? []);
    if (commands.length > 0) this.failedCommands = commands;
    const nowMs = this.dependencies.clock.getNowMs();
    this.publishState(advanceGame(this.snapshots.getState().savedState, nowMs), nowMs);
    showSaveFailure(this.dependencies.toasts, () => this.retryWrites());
  }
}
