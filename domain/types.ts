export type Team = 'home' | 'away';
export type PerTeam<Value> = Record<Team, Value>;

/** `setup` exists only until the first period starts, and is never stored. */
export type GameStatus = 'setup' | 'live' | 'intermission' | 'shootout' | 'final';
export type GameResult = 'regulation' | 'ot' | 'shootout' | 'tie';
export type TieBreak = 'ot' | 'none' | 'ot_then_shootout' | 'shootout' | 'repeated_ot';
export type Strength = 'even' | 'pp' | 'sh';

/** Every parameter that the rules read. A league format is one value of this type. */
export interface GameFormat {
  periodLengthSec: number;
  intermissionSec: number;
  otLengthSec: number;
  skaters: number;
  minorLengthSec: number;
  majorLengthSec: number;
  misconductLengthSec: number;
  tieBreak: TieBreak;
  otSkaterCount: number;
  otIntermissionSec: number;
}

export interface GameSetup extends GameFormat {
  homeName: string;
  awayName: string;
  homeCode: string;
  awayCode: string;
}

export interface Game extends GameSetup {
  id: string;
  createdAt: string;
  status: GameStatus;
  /** 1-3, then 4 and up for overtime. Unless `status` is `live`, the period that ended last. */
  currentPeriod: number;
  /** Time left in the period or intermission at `clockStartedAt`. */
  clockRemainingMs: number;
  clockRunning: boolean;
  /** Epoch ms at which `clockRemainingMs` was exact; null while the clock is stopped. */
  clockStartedAt: number | null;
  homeScore: number;
  awayScore: number;
  result: GameResult | null;
  endedAt: string | null;
  /** True when the End game command finished the game. */
  endedEarly: boolean;
}

/** A position in the game. `clockMs` is the time remaining in `period`. */
export interface PeriodTime {
  period: number;
  clockMs: number;
}

export type GameEventType =
  | 'goal'
  | 'shot'
  | 'penalty'
  | 'penalty_end'
  | 'period_start'
  | 'period_end'
  | 'intermission'
  | 'clock_adjust'
  | 'shootout_attempt'
  | 'game_end';

export type PeriodEndReason = 'expired' | 'adjusted' | 'manual' | 'overtime_goal' | 'game_ended';

export interface GoalDetails {
  scorer: number | null;
  assist1: number | null;
  assist2: number | null;
  penaltyShot: boolean;
  emptyNet: boolean;
}

export interface GameEvent extends PeriodTime, GoalDetails {
  id: string;
  gameId: string;
  /** Order of entry within the game. */
  seq: number;
  type: GameEventType;
  team: Team | null;
  strength: Strength | null;
  undone: boolean;
  createdAt: string;
  /** `Game.status` when the event was recorded. */
  gameStatus: GameStatus;
  /** `clock_adjust`: the clock before the adjustment. `period_end`: the time that reopening restores. */
  clockBeforeMs: number | null;
  /** `clock_adjust` only. */
  clockAfterMs: number | null;
  /** `period_end` only. */
  endReason: PeriodEndReason | null;
  /** `shootout_attempt` only. */
  scored: boolean;
}

export type PenaltyType = 'minor' | 'double_minor' | 'major' | 'misconduct' | 'game_misconduct';
export type PenaltyStatus = 'queued' | 'active' | 'expired' | 'released';

/** `separate` declines the coincidental offer, so each penalty costs a skater. */
export type CoincidentalChoice = 'substitute' | 'four_on_four' | 'separate';

export interface PenaltyDetails {
  playerNumber: number | null;
  /** An `Infraction.code`. */
  infraction: string;
  penaltyType: PenaltyType;
}

export interface Penalty extends PenaltyDetails {
  id: string;
  gameId: string;
  /** The `penalty` event, which holds the timestamp and the `undone` flag. */
  eventId: string;
  team: Team;
  /** Nominal length: 2, 4, 5 or 10. `durationSec` is the length under the game's format. */
  minutes: number;
  durationSec: number;
  reducesSkaters: boolean;
  status: PenaltyStatus;
  /** Time left when the game clock read `Game.clockRemainingMs`. */
  remainingMs: number;
  minorSegmentsLeft: number;
  coincidentalChoice: CoincidentalChoice | null;
  releasedAtGameTimeMs: number | null;
}

/** A penalty without the values that are derived from the penalty box. */
export type EnteredPenalty = Omit<Penalty, 'status' | 'remainingMs' | 'minorSegmentsLeft' | 'reducesSkaters'>;

/** Immutable. An event or penalty that a command leaves unchanged keeps its object identity. */
export interface GameState {
  game: Game;
  /** In `seq` order. */
  events: readonly GameEvent[];
  /** In the `seq` order of their events. */
  penalties: readonly Penalty[];
}

export interface LeagueRules {
  minorLengthSec: number;
  majorLengthSec: number;
  misconductLengthSec: number;
  tieBreak: TieBreak;
  /** null means the same as the regulation skater count. */
  otSkaterCount: number | null;
  /** null means the same as the regulation intermission. */
  otIntermissionMin: number | null;
}

export interface Settings extends LeagueRules {
  defaultPeriodMin: number;
  defaultIntermissionMin: number;
  defaultOtMin: number;
  defaultSkaters: number;
  haptics: boolean;
  horn: boolean;
}
