import type {
  CoincidentalChoice,
  GameFormat,
  EnteredPenalty,
  PenaltyStatus,
  PerTeam,
  Strength,
  Team,
} from '../types';

export interface GoalInput {
  kind: 'goal';
  eventId: string;
  gameTimeMs: number;
  period: number;
  team: Team;
  penaltyShot: boolean;
}

export interface PenaltyInput {
  kind: 'penalty';
  gameTimeMs: number;
  period: number;
  penalty: EnteredPenalty;
}

export interface ReleaseInput {
  kind: 'release';
  gameTimeMs: number;
  penalty: EnteredPenalty;
}

export interface PenaltyBoxInput {
  format: GameFormat;
  /** In order of game time. None is later than `gameTimeMs`. */
  timeline: readonly (GoalInput | PenaltyInput | ReleaseInput)[];
  gameTimeMs: number;
  /** The period for which skaters are counted. */
  period: number;
}

/** The unit that is served: a double minor has two segments, a game misconduct none. */
export interface Segment {
  penalty: EnteredPenalty;
  /** Segments with equal keys are served consecutively. */
  playerKey: string;
  kind: 'major' | 'minor' | 'misconduct';
  assessedAtMs: number;
  remainingMs: number;
  reducesSkaters: boolean;
  isCoincidental: boolean;
}

/** Penalties to both teams at one timestamp, of which at least one pair can cancel. */
export interface CoincidentalStoppage {
  eventIds: string[];
  /** null until the scorekeeper answers. */
  choice: CoincidentalChoice | null;
  allowsFourOnFour: boolean;
}

export interface PenaltyProgress {
  status: PenaltyStatus;
  remainingMs: number;
  minorSegmentsLeft: number;
  reducesSkaters: boolean;
  isCoincidental: boolean;
  /** null while time is left, and for a game misconduct, which has no clock. */
  endedAtGameTimeMs: number | null;
}

export interface GoalEffect {
  strength: Strength;
  /** The penalty whose current minor segment the goal ended. */
  releasedEventId: string | null;
}

/** One player in the box, with all of that player's unserved penalties. */
export interface BoxEntry {
  key: string;
  team: Team;
  /** The penalty being served, or the first one to be served. */
  penalty: EnteredPenalty;
  followingPenalties: EnteredPenalty[];
  /** False while the player waits for a slot. */
  isRunning: boolean;
  isCoincidental: boolean;
  remainingMs: number;
  durationMs: number;
}

export interface PenaltyBox {
  /** Every duration in the box is measured from this game time. */
  gameTimeMs: number;
  skaters: PerTeam<number>;
  entries: PerTeam<BoxEntry[]>;
  /** By event id. Undone events are absent. */
  penalties: ReadonlyMap<string, PenaltyProgress>;
  goals: ReadonlyMap<string, GoalEffect>;
  stoppages: CoincidentalStoppage[];
  /** Infinity when no penalty is running. */
  msUntilExpiry: number;
  /** Infinity when no expiry will change `skaters`. */
  msUntilStrengthChange: number;
}
