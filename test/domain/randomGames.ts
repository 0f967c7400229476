import * as fc from 'fast-check';

import { getPeriodLengthMs, getPhaseLengthMs } from '@/domain/clock';
import type { GameAction } from '@/domain/commands/types';
import { isPlayEvent } from '@/domain/events';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { getShootout } from '@/domain/shootout';
import type { GameFormat, GameState, GameStatus } from '@/domain/types';
import { createTestGame, type TestGame } from '@/test/createTestGame';

/** Set PROPERTY_SEED and PROPERTY_RUN_FACTOR to search more games than the quick default. */
export function createRunParameters(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
  };
}

export const formatArbitrary: fc.Arbitrary<GameFormat> = fc
  .record({
    periodLengthSec: fc.constantFrom(60, 300, 1200),
    intermissionSec: fc.constantFrom(0, 60, 900),
    otLengthSec: fc.constantFrom(60, 300),
    skaters: fc.constantFrom(5, 5, 4, 3),
    minorLengthSec: fc.constantFrom(60, 90, 120),
    majorLengthSec: fc.constantFrom(180, 300),
    misconductLengthSec: fc.constantFrom(300, 600),
    tieBreak: fc.constantFrom('ot', 'none', 'ot_then_shootout', 'shootout', 'repeated_ot'),
    otSkaterCount: fc.constantFrom(3, 4, 5),
    otIntermissionSec: fc.constantFrom(0, 60),
  })
  .map((format) => ({ ...format, otSkaterCount: Math.min(format.otSkaterCount, format.skaters) }));

export const teamArbitrary = fc.constantFrom('home', 'away');

export const penaltyArbitrary = fc.record({
  playerNumber: fc.constantFrom(null, 0, 7, 12),
  infraction: fc.constant('tripping'),
  penaltyType: fc.constantFrom('minor', 'minor', 'double_minor', 'major', 'misconduct', 'game_misconduct'),
});

const ACTION_WEIGHTS: Record<GameAction['type'], number> = {
  start_clock: 8,
  stop_clock: 3,
  adjust_clock: 5,
  set_clock: 2,
  end_period: 3,
  skip_intermission: 3,
  reopen_period: 1,
  end_game: 1,
  reopen_game: 4,
  add_shot: 2,
  add_goal: 3,
  add_penalty: 8,
  edit_event: 3,
  undo_event: 3,
  restore_event: 1,
  release_penalty: 1,
  cancel_release: 1,
  set_coincidental_choice: 3,
  add_shootout_attempt: 3,
  undo_shootout_attempt: 1,
};
const WEIGHTED_TYPES = Object.entries(ACTION_WEIGHTS).flatMap(([type, weight]) =>
  Array<GameAction['type']>(weight).fill(type as GameAction['type']),
);

/** Keeps a game from idling in a status that has no clock. */
const CLOCK_TAP_SUBSTITUTES: Partial<Record<GameStatus, GameAction['type']>> = {
  shootout: 'add_shootout_attempt',
  final: 'reopen_game',
};

/** The random inputs of one action. `createAction` fits them to the game's current state. */
const stepArbitrary = fc.record({
  elapsedMs: fc.oneof(fc.constant(0), fc.nat(3000), fc.nat(90_000)),
  type: fc.noBias(fc.constantFrom(...WEIGHTED_TYPES)),
  team: teamArbitrary,
  penalty: penaltyArbitrary,
  choice: fc.constantFrom('substitute', 'four_on_four', 'separate'),
  isVariant: fc.boolean(),
  index: fc.nat(5),
  clockPercent: fc.oneof(fc.nat(100), fc.constantFrom(0, 100)),
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const randomGameArbitrary = fc.record({
  format: formatArbitrary,
  /** A late start makes overtime and shootouts frequent. */
  startTime: fc.constantFrom('30:00', '3rd 0:30', 'OT 0:30'),
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

type RandomGame = typeof randomGameArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function createAction(state: GameState, step: Step): GameAction {
  const { team, penalty, choice, isVariant, index, clockPercent } = step;
  const { game } = state;
  const type = (step.type === 'start_clock' && CLOCK_TAP_SUBSTITUTES[game.status]) || step.type;
  const period = Math.max(1, game.currentPeriod - (index % 3));
  const clockMs = (getPeriodLengthMs(game, period) * clockPercent) / 100;
  const time = isVariant && index < 3 ? { period, clockMs } : undefined;
  const playEvents = state.events.filter(isPlayEvent).reverse();
  const targetId = playEvents[index % playEvents.length]?.id ?? 'unknown';

  switch (type) {
    case 'adjust_clock':
      return { type, deltaMs: isVariant ? 10_000 : -10_000 };
    case 'set_clock':
      return { type, clockMs: (getPhaseLengthMs(game) * clockPercent) / 100 };
    case 'end_period':
      return { type, period: game.currentPeriod };
    case 'reopen_period':
    case 'reopen_game':
      return { type, clockMs: isVariant ? clockMs : undefined };
    case 'add_shot':
      return { type, team, time };
    case 'add_goal':
      return { type, team, time, goal: { scorer: penalty.playerNumber, penaltyShot: index === 5 } };
    case 'add_penalty':
      // The time of the latest entry makes coincidental penalties frequent.
      return { type, team, time: index > 2 ? playEvents[0] : time, penalty };
    case 'edit_event':
      return { type, targetId, team, time, penalty };
    case 'undo_event':
    case 'restore_event':
    case 'release_penalty':
    case 'cancel_release':
      return { type, targetId };
    case 'set_coincidental_choice':
      return { type, targetId: getPenaltyBox(state).stoppages.at(-1)?.eventIds[0] ?? targetId, choice };
    case 'add_shootout_attempt':
      return { type, team: getShootout(state).nextTeam ?? team, scored: isVariant };
    default:
      return { type };
  }
}

export function startRandomGame({ format, startTime }: RandomGame) {
  return createTestGame(format).playUntil(startTime);
}

export function applyStep(game: TestGame, step: Step) {
  game.advanceTime(step.elapsedMs).tryAction(createAction(game.state, step));
}

export function playRandomGame(randomGame: RandomGame, checkGame?: (game: TestGame, step: Step) => void) {
  const game = startRandomGame(randomGame);
  for (const step of randomGame.steps) {
    applyStep(game, step);
    checkGame?.(game, step);
  }
  return game;
}
