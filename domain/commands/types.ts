import type { CoincidentalChoice, GoalDetails, PenaltyDetails, PeriodTime, Team } from '../types';

/** What the scorekeeper asks for. `time` enters a missed event; `targetId` is an event id. */
export type GameAction =
  | { type: 'start_clock' }
  | { type: 'stop_clock' }
  | { type: 'adjust_clock'; deltaMs: number }
  | { type: 'set_clock'; clockMs: number }
  | { type: 'end_period'; period: number }
  | { type: 'skip_intermission' }
  | { type: 'reopen_period'; clockMs?: number }
  | { type: 'end_game' }
  | { type: 'reopen_game'; clockMs?: number }
  | { type: 'add_shot'; team: Team; time?: PeriodTime }
  | { type: 'add_goal'; team: Team; time?: PeriodTime; goal?: Partial<GoalDetails> }
  | { type: 'add_penalty'; team: Team; time?: PeriodTime; penalty: PenaltyDetails }
  | {
      type: 'edit_event';
      targetId: string;
      team?: Team;
      time?: PeriodTime;
      goal?: Partial<GoalDetails>;
      penalty?: Partial<PenaltyDetails>;
      coincidentalChoice?: CoincidentalChoice;
    }
  | { type: 'undo_event'; targetId: string }
  | { type: 'restore_event'; targetId: string }
  | { type: 'release_penalty'; targetId: string }
  | { type: 'cancel_release'; targetId: string }
  | { type: 'set_coincidental_choice'; targetId: string; choice: CoincidentalChoice }
  | { type: 'add_shootout_attempt'; team: Team; scored: boolean }
  | { type: 'undo_shootout_attempt' };

/** The inputs that the rules may not obtain themselves. The ids name whatever the command creates. */
export interface CommandContext {
  nowMs: number;
  eventId: string;
  penaltyId: string;
}

export type GameCommand = GameAction & CommandContext;

export type CommandOf<Type extends GameAction['type']> = Extract<GameAction, { type: Type }> & CommandContext;
