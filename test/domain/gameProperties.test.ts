import * as fc from 'fast-check';

import { advanceGame, synchronizeClock } from '@/domain/advanceGame';
import { applyCommand } from '@/domain/applyCommand';
import { getPhaseLengthMs } from '@/domain/clock';
import type { GameAction } from '@/domain/commands/types';
import { getPeriodEnd } from '@/domain/gameTime';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { previewAction } from '@/domain/previewAction';
import { getTeamStatistics } from '@/domain/statistics';
import { getScore } from '@/domain/teams';
import type { GameState } from '@/domain/types';
import type { TestGame } from '@/test/createTestGame';

import {
  createAction,
  createRunParameters,
  playRandomGame,
  randomGameArbitrary,
  type Step,
} from './randomGames';

function checkAfterEveryStep(checkGame: (game: TestGame, step: Step) => void) {
  const property = fc.property(
    randomGameArbitrary,
    (randomGame) => void playRandomGame(randomGame, checkGame),
  );
  fc.assert(property, createRunParameters(25));
}

/** Applies `actions` to a copy of the game, all at its current time. Returns null after a rejection. */
function applyActions({ state, nowMs }: TestGame, actions: GameAction[]) {
  for (const [index, action] of actions.entries()) {
    const result = applyCommand(state, { ...action, nowMs, eventId: `event-${index}`, penaltyId: 'penalty' });
    if (result.rejection) return null;
    state = result.state;
  }
  return state;
}

function observeGame(state: GameState, nowMs: number) {
  const synchronized = synchronizeClock(state, nowMs);
  const { skaters, entries, goals } = getPenaltyBox(synchronized);
  const box = [...entries.home, ...entries.away].map(({ key, remainingMs, isRunning }) => [
    key,
    remainingMs,
    isRunning,
  ]);
  const { status, currentPeriod, clockRemainingMs } = synchronized.game;
  const totals = { score: getScore(state.game), statistics: getTeamStatistics(state) };
  return { status, currentPeriod, clockRemainingMs, skaters, box, goals, totals };
}

test('advanceGame in one step equals many small steps', () => {
  checkAfterEveryStep(({ state, nowMs }, { elapsedMs }) => {
    let stepped = state;
    for (let index = 1; index <= 20; index += 1) stepped = advanceGame(stepped, nowMs + index * elapsedMs);

    expect(stepped).toEqual(advanceGame(state, nowMs + 20 * elapsedMs));
  });
});

test('advanceGame is idempotent, also when the device time moves back', () => {
  checkAfterEveryStep(({ state, nowMs }, { elapsedMs, isVariant }) => {
    const targetMs = nowMs + elapsedMs * (isVariant ? 20 : -20);
    const advanced = advanceGame(state, targetMs);

    expect(advanceGame(advanced, targetMs)).toBe(advanced);
  });
});

test('skaters stay between 3 and Game.skaters', () => {
  checkAfterEveryStep(({ state }) => {
    const { home, away } = getPenaltyBox(state).skaters;

    expect(Math.min(home, away)).toBeGreaterThanOrEqual(3);
    expect(Math.max(home, away)).toBeLessThanOrEqual(state.game.skaters);
  });
});

test('the clock stays within its phase, and runs only in a period or an intermission', () => {
  checkAfterEveryStep(({ state: { game } }) => {
    if (game.status === 'live' || game.status === 'intermission') {
      expect(game.clockRemainingMs).toBeGreaterThan(0);
      expect(game.clockRemainingMs).toBeLessThanOrEqual(getPhaseLengthMs(game));
    } else {
      expect(game.clockRunning).toBe(false);
    }
  });
});

test('event ids are unique and seq increases', () => {
  checkAfterEveryStep(({ state: { events } }) => {
    const seqs = events.map(({ seq }) => seq);

    expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
    expect(seqs).toEqual([...new Set(seqs)].sort((first, second) => first - second));
  });
});

test('a goal, shot or penalty undone at the same clock time leaves the totals and the penalty box', () => {
  checkAfterEveryStep((game, { team, penalty, index }) => {
    const type = (['add_goal', 'add_shot', 'add_penalty'] as const)[index % 3] ?? 'add_goal';

    const undone = applyActions(game, [
      { type, team, penalty },
      { type: 'undo_event', targetId: 'event-0' },
    ]);

    // Goals and shots are refused outside a period.
    if (game.state.game.status !== 'live' && type !== 'add_penalty') expect(undone).toBeNull();
    else expect(undone && observeGame(undone, game.nowMs)).toEqual(observeGame(game.state, game.nowMs));
  });
});

test('while stopped, an unclamped +10 then −10 changes nothing but the log', () => {
  const listEntries = ({ events }: GameState) =>
    events.filter(({ type }) => type !== 'clock_adjust' && type !== 'penalty_end');

  checkAfterEveryStep((game) => {
    const { clockRunning, clockRemainingMs } = game.state.game;
    if (clockRunning || clockRemainingMs + 10_000 > getPhaseLengthMs(game.state.game)) return;

    const adjusted = applyActions(
      game,
      [10_000, -10_000].map((deltaMs) => ({ type: 'adjust_clock', deltaMs })),
    );

    expect(adjusted?.game).toEqual(game.state.game);
    expect(adjusted?.penalties).toEqual(game.state.penalties);
    expect(adjusted && listEntries(adjusted)).toEqual(listEntries(game.state));
  });
});

test('Reopen game leaves the final status, unless it undoes a winner that was entered as a missed event', () => {
  checkAfterEveryStep((game) => {
    const { status, result, currentPeriod } = game.state.game;
    if (status !== 'final') return;
    if (result === 'ot' && getPeriodEnd(game.state, currentPeriod).endReason !== 'overtime_goal') return;

    expect(applyActions(game, [{ type: 'reopen_game', clockMs: 1000 }])?.game.result).toBeNull();
  });
});

test('no command or preview throws, also when the device time moves back', () => {
  checkAfterEveryStep((game, step) => {
    if (step.index === 4) game.advanceTime(-step.elapsedMs);

    expect(() => previewAction(game.state, createAction(game.state, step), game.nowMs)).not.toThrow();
  });
});
