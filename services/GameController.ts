import { createStore, type StoreApi } from 'zustand/vanilla';

import { advanceGame } from '@/domain/advanceGame';
import { applyCommand } from '@/domain/applyCommand';
import { getMsUntilDigitChange, getRemainingMs } from '@/domain/clock';
import type { GameAction, GameCommand } from '@/domain/commands/types';
import type { GameState } from '@/domain/types';

import { FailedCommands } from './FailedCommands';
import { showSaveFailure } from './saveFailure';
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

const SUSPENDED_REJECTION = "This game can't be changed right now.";

/** Runs one game: shows each command at once, writes the commands in order, and owns the clock's timer. */
export class GameController {
  readonly snapshots: StoreApi<GameSnapshot>;
  private pendingWrites: PendingWrite[] = [];
  private readonly failedCommands: FailedCommands;
  private isSuspended = false;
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
    this.failedCommands = new FailedCommands(dependencies.toasts, () => this.retryWrites());
  }

  getState(): GameState {
    return this.snapshots.getState().state;
  }

  getSavedState(): GameState {
    return this.snapshots.getState().savedState;
  }

  createCommand(action: GameAction): GameCommand {
    const { clock, ids } = this.dependencies;
    return { ...action, nowMs: clock.getNowMs(), eventId: ids.createId(), penaltyId: ids.createId() };
  }

  submitAction(action: GameAction): SubmitResult {
    const command = this.createCommand(action);
    if (this.isSuspended) return { rejection: SUSPENDED_REJECTION, eventId: command.eventId };

    const advanced = advanceGame(this.getState(), command.nowMs);
    const { state, rejection } = applyCommand(advanced, command);
    // A command with no effect still stores the deadlines that a failed write left unsaved.
    this.enqueueWrite({ command: state === advanced ? null : command, state });
    this.publishState(state, command.nowMs);
    return { rejection, eventId: command.eventId };
  }

  /** One tick. It writes only when a deadline has passed. */
  advanceClock(): void {
    if (this.isSuspended) return;
    const nowMs = this.dependencies.clock.getNowMs();
    const state = advanceGame(this.getState(), nowMs);
    if (state !== this.getState()) this.enqueueWrite({ command: null, state });
    this.publishState(state, nowMs);
  }

  /** Saves whatever a failed write left unsaved. Its commands keep their original times. */
  async retryWrites(): Promise<void> {
    const commands = new Set(this.failedCommands.listCommands());
    let state = this.getSavedState();
    // Not `waitForWrites`: with no pending write, this method must finish before the toast is hidden.
    while (this.pendingWrites.length > 0) await this.writeLoop;
    if (this.isSuspended || state !== this.getSavedState()) {
      // The commands precede what was saved meanwhile, so they cannot be applied any more.
      if (commands.size > 0) showSaveFailure(this.dependencies.toasts);
      return;
    }

    // A write that was in flight can have failed as well.
    for (const command of this.failedCommands.listCommands()) commands.add(command);
    for (const command of commands) {
      state = applyCommand(state, command).state;
      this.enqueueWrite({ command, state });
    }
    const nowMs = this.dependencies.clock.getNowMs();
    const advanced = advanceGame(state, nowMs);
    this.enqueueWrite({ command: null, state: advanced });
    this.publishState(advanced, nowMs);
  }

  async waitForWrites(): Promise<void> {
    while (this.pendingWrites.length > 0) await this.writeLoop;
  }

  /** Refuses commands and ticks until `resumeWrites`. Resolves once no write is pending. */
  suspendWrites(): Promise<void> {
    this.isSuspended = true;
    this.stopTimer();
    return this.waitForWrites();
  }

  resumeWrites(): void {
    this.isSuspended = false;
    this.advanceClock();
  }

  /** Adopts a state that was saved by another writer. Requires `suspendWrites`. */
  replaceSavedState(savedState: GameState): void {
    this.snapshots.setState({ state: savedState, savedState });
  }

  private stopTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private publishState(state: GameState, nowMs: number): void {
    this.stopTimer();
    if (state.game.clockRunning && !this.isSuspended) {
      // Every deadline coincides with a digit change, so this one timer serves both.
      const delayMs = getMsUntilDigitChange(getRemainingMs(state.game, nowMs));
      this.cancelTimer = this.dependencies.clock.startTimer(() => {
        this.advanceClock();
      }, delayMs);
    }
    this.snapshots.setState({ state, nowMs });
  }

  private enqueueWrite(write: PendingWrite): void {
    if (write.state === (this.pendingWrites.at(-1)?.state ?? this.getSavedState())) return;
    this.pendingWrites.push(write);
    if (this.pendingWrites.length === 1) this.writeLoop = this.writePendingStates();
  }

  private async writePendingStates(): Promise<void> {
    for (let write = this.pendingWrites[0]; write; write = this.pendingWrites[0]) {
      try {
        await this.dependencies.store.saveGames([{ previous: this.getSavedState(), next: write.state }]);
      } catch {
        this.rollBackPendingWrites();
        return;
      }
      if (write.command) this.failedCommands.reportSavedCommand();
      else this.failedCommands.reportSavedDeadline();
      this.snapshots.setState({ savedState: write.state });
      this.pendingWrites.shift();
    }
  }

  private rollBackPendingWrites(): void {
    const commands = this.pendingWrites.splice(0).flatMap(({ command }) => command ?? []);
    const nowMs = this.dependencies.clock.getNowMs();
    this.publishState(advanceGame(this.getSavedState(), nowMs), nowMs);
    this.failedCommands.reportFailure(commands);
  }
}
