import { createTestGame, type TestGame } from '@/test/createTestGame';

const listStatuses = (game: TestGame) =>
  game.state.penalties.map(({ penaltyType, status }) => `${penaltyType} ${status}`);

test("one player's two minors run one after another and cost one skater", () => {
  const game = createTestGame()
    .addPenalty('12:00', 'away', 0)
    .addPenalty('12:00', 'away', 0)
    .playUntil('11:00');

  expect([game.getSkaters(), game.getBox('away')]).toEqual(['5v4', ['#0 3:00']]);
});

test('blank numbers never chain', () => {
  const game = createTestGame().addPenalty('12:00', 'away', null).addPenalty('12:00', 'away', null);

  expect(game.getSkaters()).toBe('5v3');
});

test('the same number on the other team does not chain', () => {
  expect(createTestGame().addPenalty('12:00', 'away', 7).addPenalty('11:00', 'home', 7).getSkaters()).toBe(
    '4v4',
  );
});

test('within one timestamp the order is major, minor, misconduct', () => {
  const game = createTestGame().addPenalty('12:00', 'away', 7, 'misconduct').addPenalty('12:00', 'away', 7);
  game.addPenalty('12:00', 'away', 7, 'major');

  expect(listStatuses(game.playUntil('6:00'))).toEqual([
    'misconduct queued',
    'minor active',
    'major expired',
  ]);
});

test('a later major waits behind a running minor', () => {
  const game = createTestGame().addPenalty('12:00', 'away', 7).addPenalty('11:00', 'away', 7, 'major');

  expect(listStatuses(game)).toEqual(['minor active', 'major queued']);
});

test('a misconduct costs no skater once the minor before it is over', () => {
  const game = createTestGame().addPenalty('12:00', 'away', 7).addPenalty('12:00', 'away', 7, 'misconduct');

  game.playUntil('9:00');

  expect([game.getSkaters(), game.getBox('away')]).toEqual(['5v5', ['#7 9:00']]);
});

test('a running misconduct never delays a later minor', () => {
  const game = createTestGame().addPenalty('12:00', 'away', 7, 'misconduct').addPenalty('11:00', 'away', 7);

  game.playUntil('10:00');

  expect(game.getSkaters()).toBe('5v4');
  expect(game.state.penalties.map(({ remainingMs }) => remainingMs)).toEqual([540_000, 60_000]);
});

test('a player keeps one slot throughout, ahead of a queued teammate', () => {
  const game = createTestGame().addPenalty('12:00', 'away', 7).addPenalty('11:50', 'away', 8, 'major');
  game.addPenalty('11:40', 'away', 9).addPenalty('11:30', 'away', 7);

  expect(game.playUntil('9:00').getActivePlayerNumbers('away').sort()).toEqual([7, 8]);
});

test("a goal does not release a minor that waits behind its player's major", () => {
  const game = createTestGame().addPenalty('12:00', 'away', 7).addPenalty('12:00', 'away', 7, 'major');

  expect(game.addGoal('11:00', 'home').getBox('away')).toEqual(['#7 6:00']);
});

test("a goal releases a teammate's minor while a major runs", () => {
  const game = createTestGame().addPenalty('12:00', 'away', 7).addPenalty('12:00', 'away', 7, 'major');

  game.addPenalty('11:30', 'away', 8).addGoal('11:00', 'home');

  expect(game.getBox('away')).toEqual(['#7 6:00']);
});
