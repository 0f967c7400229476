import * as fc from 'fast-check';

import type { GameAction } from '@/domain/commands/types';
import { comparePeriodTimes } from '@/domain/clock';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { getTeamStatistics } from '@/domain/statistics';
import { createTestGame, type TestGame } from '@/test/createTestGame';

import { createRunParameters, formatArbitrary, penaltyArbitrary, teamArbitrary } from './randomGames';

const PERIOD_LENGTH_SEC = 300;

const entriesArbitrary = fc.uniqueArray(
  fc.record({
    type: fc.constantFrom('add_goal', 'add_shot', 'add_penalty', 'add_penalty'),
    team: teamArbitrary,
    penalty: penaltyArbitrary,
    time: fc.record({
      period: fc.integer({ min: 1, max: 3 }),
      clockMs: fc.integer({ min: 1, max: PERIOD_LENGTH_SEC }).map((clockSec) => clockSec * 1000),
    }),
  }),
  { maxLength: 25, size: 'max', selector: ({ time }) => `${time.period} ${time.clockMs}` },
);

function observeGame(game: TestGame) {
  const { status, result, homeScore, awayScore } = game.state.game;
  return {
    game: { status, result, homeScore, awayScore },
    statistics: getTeamStatistics(game.state),
    skaters: getPenaltyBox(game.state).skaters,
    boxes: [game.getBox('home'), game.getBox('away')],
    events: game.state.events
      .map(({ type, team, period, clockMs, strength }) => `${period} ${clockMs} ${type} ${team} ${strength}`)
      .sort(),
  };
}

test('regulation events entered late and out of order give the same result as entered live', () => {
  const property = fc.property(formatArbitrary, entriesArbitrary, (format, entries) => {
    const live = createTestGame({ ...format, periodLengthSec: PERIOD_LENGTH_SEC });
    const late = createTestGame({ ...format, periodLengthSec: PERIOD_LENGTH_SEC }).playUntil('3rd 0:01');
    const sortedEntries = [...entries].sort((first, second) => comparePeriodTimes(first.time, second.time));

    for (const { time, ...action } of sortedEntries)
      live.runClockTo(time.period, time.clockMs).applyAction(action);
    for (const action of entries satisfies GameAction[]) late.applyAction(action);

    expect(observeGame(late.playUntil('3rd 0:00'))).toEqual(observeGame(live.playUntil('3rd 0:00')));
  });

  fc.assert(property, createRunParameters(60));
});
