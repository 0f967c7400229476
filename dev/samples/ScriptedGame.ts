import { advanceGame } from '@/domain/advanceGame';
import { applyCommand } from '@/domain/applyCommand';
import { getRemainingMs, hasClock } from '@/domain/clock';
import type { GameAction } from '@/domain/commands/types';
import { createGame } from '@/domain/createGame';
import { createGameFormat, DEFAULT_SETTINGS } from '@/domain/setup/settings';
import { createClockTimeSchema } from '@/domain/text/parseClockTime';
import type { GameSetup, GameState, GoalDetails, PenaltyType, PeriodTime, Team } from '@/domain/types';

export const SAMPLE_SETUP: GameSetup = {
  ...createGameFormat(DEFAULT_SETTINGS),
  homeName: 'Hawks',
  awayName: 'Wolves',
  homeCode: 'HAW',
  awayCode: 'WOL',
};

/** Longer than the interval after a period's end in which the clock ignores taps. */
const PAUSE_AFTER_PERIOD_MS = 2000;

const PERIOD_LABELS = ['1st', '2nd', '3rd', 'OT', '2OT', '3OT'];
const clockTimeSchema = createClockTimeSchema(0, 30 * 60_000);

/** `time` is `2nd 15:30`, or `15:30` in `defaultPeriod`. */
export function parsePeriodTime(time: string, defaultPeriod = 1): PeriodTime {
  const [clockText = '', periodLabel] = time.split(' ').reverse();
  const period = periodLabel ? PERIOD_LABELS.indexOf(periodLabel) + 1 : defaultPeriod;
  return { period, clockMs: clockTimeSchema.parse(clockText) };
}

/** Acts as the scorekeeper: it drives the domain commands with simulated time and holds no hockey rules. */
export class ScriptedGame {
  state: GameState;
  private commandCount = 0;

  constructor(
    setup: Partial<GameSetup>,
    private readonly gameId: string,
    public nowMs: number,
  ) {
    const merged = { ...SAMPLE_SETUP, ...setup };
    const overtimeDefaults = { otSkaterCount: merged.skaters, otIntermissionSec: merged.intermissionSec };
    this.state = createGame({ ...SAMPLE_SETUP, ...overtimeDefaults, ...setup }, gameId, nowMs);
  }

  /** The id of the event that the latest command created, if it created one. */
  get lastEventId(): string {
    return `${this.gameId}:event-${this.commandCount}`;
  }

  /** Returns the rejection message, or null when the command was accepted. */
  tryAction(action: GameAction): string | null {
    this.commandCount += 1;
    const penaltyId = `${this.gameId}:penalty-${this.commandCount}`;
    const result = applyCommand(this.state, {
      ...action,
      nowMs: this.nowMs,
      eventId: this.lastEventId,
      penaltyId,
    });
    this.state = result.state;
    return result.rejection;
  }

  applyAction(action: GameAction): this {
    const rejection = this.tryAction(action);
    if (rejection) throw new Error(`Action ${JSON.stringify(action)} was rejected: ${rejection}`);
    return this;
  }

  advanceTime(durationMs: number): this {
    this.nowMs += durationMs;
    this.state = advanceGame(this.state, this.nowMs);
    return this;
  }

  /** Plays until `period` shows `clockMs`, then stops the clock. Does nothing if it is there already. */
  runClockTo(period: number, clockMs: number): this {
    while (this.state.game.currentPeriod < period && hasClock(this.state.game)) this.finishPhase();
    const { status, currentPeriod } = this.state.game;
    if (status !== 'live' || currentPeriod !== period) return this;

    const durationMs = getRemainingMs(this.state.game, this.nowMs) - clockMs;
    if (durationMs <= 0) return this;
    if (clockMs === 0) return this.finishPhase();
    return this.applyAction({ type: 'start_clock' })
      .advanceTime(durationMs)
      .applyAction({ type: 'stop_clock' });
  }

  /** `time` is `15:30` in the current period, or `2nd 15:30`. */
  playUntil(time: string): this {
    const { period, clockMs } = parsePeriodTime(time, this.state.game.currentPeriod);
    return this.runClockTo(period, clockMs);
  }

  addShot(time: string, team: Team): this {
    return this.playUntil(time).applyAction({ type: 'add_shot', team });
  }

  addGoal(time: string, team: Team, goal: Partial<GoalDetails> = {}): this {
    return this.playUntil(time).applyAction({ type: 'add_goal', team, goal });
  }

  addPenalty(
    time: string,
    team: Team,
    playerNumber: number | null,
    penaltyType: PenaltyType = 'minor',
    infraction = 'tripping',
  ): this {
    return this.playUntil(time).applyAction({
      type: 'add_penalty',
      team,
      penalty: { playerNumber, penaltyType, infraction },
    });
  }

  /** Runs the current period or intermission down to 0:00. */
  finishPhase(): this {
    this.applyAction({ type: 'start_clock' });
    return this.advanceTime(getRemainingMs(this.state.game, this.nowMs) + PAUSE_AFTER_PERIOD_MS);
  }
}
