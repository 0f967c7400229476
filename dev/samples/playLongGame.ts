import type { GameAction } from '@/domain/commands/types';

import type { ScriptedGame } from './ScriptedGame';

const PERIOD_MS = 20 * 60_000;
/** The game stops here, in the 3rd, so that every command is still available. */
const PLAYED_MS = 2.5 * PERIOD_MS;

/** In 20 entries: 16 shots, 2 penalties, 1 goal and 1 clock adjustment, about the mix of a real game. */
export function createLongGameAction(index: number): GameAction {
  const team = index % 3 === 0 ? 'away' : 'home';
  if (index % 20 === 7) return { type: 'add_goal', team, goal: { scorer: index % 100 } };
  if (index % 20 === 11) return { type: 'adjust_clock', deltaMs: 1000 };
  if (index % 10 !== 3) return { type: 'add_shot', team };
  return {
    type: 'add_penalty',
    team,
    penalty: { playerNumber: index % 97, infraction: 'hooking', penaltyType: 'minor' },
  };
}

/** Plays `game` to 10:00 of the 3rd, with entries spread evenly, until it has `eventCount` events. */
export function playLongGame(game: ScriptedGame, eventCount: number): ScriptedGame {
  for (let index = 0; game.state.events.length < eventCount; index += 1) {
    const gameTimeMs = Math.floor((PLAYED_MS * game.state.events.length) / eventCount);
    game.runClockTo(1 + Math.floor(gameTimeMs / PERIOD_MS), PERIOD_MS - (gameTimeMs % PERIOD_MS));
    game.applyAction(createLongGameAction(index));
  }
  return game.playUntil('3rd 10:00');
}
