import { getFeed } from '@/domain/feed';
import { formatPeriodTime, formatScore } from '@/domain/text/format';

import { createTestGame, type TestGame } from '../createTestGame';

function listFeedRows(game: TestGame) {
  return getFeed(game.state).map(
    ({ event, time, score }) => `${formatPeriodTime(time)} ${event.type} ${formatScore(score)}`,
  );
}

test('a missed goal appears where it happened and counts in the later scores', () => {
  const game = createTestGame().addGoal('10:00', 'home');

  game.applyAction({ type: 'add_goal', team: 'away', time: { period: 1, clockMs: 900_000 } });

  expect(listFeedRows(game)).toEqual(['1st 10:00 goal 1–1', '1st 15:00 goal 0–1']);
});

test('a goal at the horn counts in the score at the end of the period', () => {
  const game = createTestGame().playUntil('0:00');

  game.applyAction({ type: 'add_goal', team: 'home', time: { period: 1, clockMs: 0 } });

  expect(listFeedRows(game)).toEqual(['1st 0:00 period_end 1–0', '1st 0:00 goal 1–0']);
});

test('an undone goal stays in the feed and leaves the score', () => {
  const game = createTestGame().addGoal('10:00', 'home');

  game.applyAction({ type: 'undo_event', targetId: game.lastEventId });

  expect(listFeedRows(game)).toEqual(['1st 10:00 goal 0–0']);
});

test('an entry between two adjustments separates their rows', () => {
  const game = createTestGame()
    .applyAction({ type: 'adjust_clock', deltaMs: -10_000 })
    .addShot('19:50', 'home');

  game.applyAction({ type: 'adjust_clock', deltaMs: -10_000 });

  expect(getFeed(game.state).map(({ event }) => event.type)).toEqual([
    'clock_adjust',
    'shot',
    'clock_adjust',
  ]);
});
