import { getShootout } from '@/domain/shootout';
import { getTeamStatistics } from '@/domain/statistics';
import { createTestGame } from '@/test/createTestGame';

/** `attempts` has G for a goal and x for a miss. Away shoots first, at 1–1. */
function createShootoutGame(attempts: string) {
  const game = createTestGame({ tieBreak: 'shootout' }).addGoal('9:00', 'home').addGoal('8:00', 'away');
  game.playUntil('3rd 0:00');
  for (const [index, mark] of [...attempts.replaceAll(' ', '')].entries()) {
    const team = index % 2 === 0 ? 'away' : 'home';
    game.applyAction({ type: 'add_shootout_attempt', team, scored: mark === 'G' });
  }
  return game;
}

test.each([
  ['Gx G', null],
  ['Gx Gx', 'away'],
  ['xG xx x', 'home'],
  ['xx xx G', null],
  ['xx xx Gx', 'away'],
  ['GG xx GG', null],
  ['xx xx xx G', null],
  ['xx xx xx GG', null],
  ['xx xx xx GG xG', 'home'],
])('after the attempts %s the winner is %s', (attempts, expectedWinner) => {
  expect(getShootout(createShootoutGame(attempts).state).winner).toBe(expectedWinner);
});

test.each(['home', 'away'] as const)('%s may start', (team) => {
  expect(createShootoutGame('').tryAction({ type: 'add_shootout_attempt', team, scored: true })).toBeNull();
});

test('the teams alternate', () => {
  expect(
    createShootoutGame('G').tryAction({ type: 'add_shootout_attempt', team: 'away', scored: true }),
  ).toBe('Hawks shoot next.');
});

test('the winner gets one goal in the final score', () => {
  expect(createShootoutGame('Gx Gx').state.game).toMatchObject({
    status: 'final',
    result: 'shootout',
    homeScore: 1,
    awayScore: 2,
  });
});

test('attempts count in no shot or shooting figure', () => {
  expect(getTeamStatistics(createShootoutGame('Gx Gx').state).away).toMatchObject({ goals: 1, shots: 1 });
});

test('an attempt after the decision is refused', () => {
  expect(
    createShootoutGame('Gx Gx').tryAction({ type: 'add_shootout_attempt', team: 'away', scored: true }),
  ).toBe('No shootout is in progress.');
});

test('undoing an attempt gives the turn back', () => {
  const game = createShootoutGame('Gx').applyAction({ type: 'undo_shootout_attempt' });

  expect(getShootout(game.state)).toMatchObject({ nextTeam: 'home', round: 1 });
});

test.each(['undo_shootout_attempt', 'reopen_game'] as const)(
  '%s after the decision reopens the shootout',
  (type) => {
    const game = createShootoutGame('Gx Gx').applyAction({ type });

    expect(game.state.game).toMatchObject({ status: 'shootout', result: null, awayScore: 1 });
  },
);
